import { useTranslation } from 'react-i18next';
import { UnloadedPage } from '../../components/UnloadedPage';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { voteById } from '../../services/votes';
import { VoteForm } from './VoteForm';

export function VoteDraftScreen({ route }: ScreenProps<'VoteDraft'>) {
  const { t } = useTranslation();
  const { estateId } = useWorkplace();
  const voteId = route.params?.voteId;
  const draft = useLive(voteId ? voteById(voteId, estateId) : null);
  const title = t(voteId ? 'votes.draft.edit' : 'votes.draft.create');

  if (!voteId || draft.data) return <VoteForm title={title} draft={draft.data} />;
  return <UnloadedPage title={title} live={draft} />;
}
