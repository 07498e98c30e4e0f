import { useTranslation } from 'react-i18next';
import { secondMs } from '../../../domain/dates';
import { isPublic } from '../../../domain/votes';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routeTable';
import { voteById } from '../../services/votes';
import { DraftActions, OpenButton } from './DraftActions';
import { PublishedRecord } from './FinalResult';
import { OptionList } from './Options';
import { Question, Terms } from './Question';
import { Results } from './Results';

export function OfficeVoteScreen({ route }: ScreenProps<'OfficeVote'>) {
  const { t } = useTranslation();
  const now = useNow(5 * secondMs);
  const live = useLive(voteById(route.params.voteId, useWorkplace().estateId));
  return (
    <Page
      title={t('votes.vote')}
      live={live}
      footer={live.data?.status === 'draft' && <OpenButton vote={live.data} now={now} />}
    >
      <Loaded live={live}>
        {(vote) => (
          <>
            <Question vote={vote} now={now} />
            {!vote.result && <OptionList options={vote.options} />}
            {isPublic(vote) && <Results vote={vote} now={now} />}
            <PublishedRecord result={vote.result} />
            <Terms vote={vote} />
            <Text variant="caption" className="px-1">
              {t(isPublic(vote) ? 'votes.frozenNote' : 'votes.draft.note')}
            </Text>
            {!isPublic(vote) && <DraftActions vote={vote} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
