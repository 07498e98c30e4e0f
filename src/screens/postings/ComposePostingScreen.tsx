import { useTranslation } from 'react-i18next';
import { UnloadedPage } from '../../components/UnloadedPage';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { postingById } from '../../services/postings';
import { PostingForm } from './PostingForm';

export function ComposePostingScreen({ route }: ScreenProps<'ComposePosting'>) {
  const { t } = useTranslation();
  const { estateId } = useWorkplace();
  const supersedesId = route.params?.supersedesId;
  const original = useLive(supersedesId ? postingById(supersedesId, estateId) : null);
  const title = t(supersedesId ? 'postings.compose.correct' : 'postings.compose.title');

  if (!supersedesId || original.data) return <PostingForm title={title} original={original.data} />;
  return <UnloadedPage title={title} live={original} />;
}
