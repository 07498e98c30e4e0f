import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useHome } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { postingById } from '../../services/postings';
import { PostingDetails } from './PostingDetails';

export function PostingScreen({ route }: ScreenProps<'Posting'>) {
  const { t } = useTranslation();
  const live = useLive(postingById(route.params.postingId, useHome().estateId));
  return (
    <Page title={t('postings.posting')} live={live}>
      <Loaded live={live}>
        {(posting) => <PostingDetails posting={posting} postingRoute="Posting" voteRoute="Vote" />}
      </Loaded>
    </Page>
  );
}
