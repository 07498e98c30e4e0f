import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { phaseAt, seesRoll, type Vote } from '../../../domain/votes';
import { ListPage } from '../../components/ListPage';
import { SectionTitle } from '../../components/Panel';
import { Row } from '../../components/Row';
import type { TagProps } from '../../components/Tag';
import { useHome } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { publicVotes, rollEntriesOf } from '../../services/votes';
import { resultInBrief, voteRow } from './voteRow';

function ListedVote({ vote, now }: { vote: Vote; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const home = useHome();
  const voteId = vote.id;
  const asks = phaseAt(vote, now) === 'open' && seesRoll(home, vote);
  const entries = useLive(
    asks ? rollEntriesOf({ voteId, householdId: home.householdId }) : null,
  ).data;
  const own: TagProps = entries?.length
    ? { label: t('votes.voted'), tone: 'good' }
    : { label: t('votes.notVoted'), tone: 'warning' };
  const { detail, tag, ...row } = voteRow(vote, now);
  const standing =
    vote.result?.state === 'counted'
      ? { detail: `${detail}\n${resultInBrief(vote.options, vote.result)}` }
      : { detail, tag: entries ? own : tag };

  return <Row {...row} {...standing} onPress={() => navigation.navigate('Vote', { voteId })} />;
}

export function VotesScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const live = useLive(publicVotes(useHome().estateId));
  const groupOf = (vote: Vote) => (phaseAt(vote, now) === 'open' ? 'open' : 'closed');

  return (
    <ListPage
      title={t('votes.title')}
      live={live}
      empty={{ icon: 'how-to-vote', title: t('votes.emptyTitle'), body: t('votes.emptyBody') }}
      renderItem={(vote, index) => {
        const previous = live.data?.[index - 1];
        return (
          <View className="gap-3">
            {(!previous || groupOf(previous) !== groupOf(vote)) && (
              <SectionTitle>{t(`votes.states.${groupOf(vote)}`)}</SectionTitle>
            )}
            <ListedVote vote={vote} now={now} />
          </View>
        );
      }}
    />
  );
}
