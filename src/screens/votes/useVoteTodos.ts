import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Home } from '../../../domain/access';
import { phaseAt } from '../../../domain/votes';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { awaitedVotes } from '../../services/votes';
import { todosFrom } from '../home/todos';
import { voteRow } from './voteRow';

export function useVoteTodos(home: Home) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  return todosFrom(useLive(awaitedVotes(home)), (votes) =>
    votes
      .filter((vote) => phaseAt(vote, now) === 'open')
      .map((vote) => {
        const { icon, tone, title, detail } = voteRow(vote, now);
        const onPress = () => navigation.navigate('Vote', { voteId: vote.id });
        return {
          id: vote.id,
          icon,
          tone,
          title,
          detail: `${t('votes.notVoted')} · ${detail}`,
          onPress,
        };
      }),
  );
}
