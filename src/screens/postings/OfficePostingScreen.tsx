import { useTranslation } from 'react-i18next';
import { barToCorrecting } from '../../../domain/postings';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useWorkplace } from '../../context/place';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/routeTable';
import { postingById } from '../../services/postings';
import { PostingDetails } from './PostingDetails';

export function OfficePostingScreen({ navigation, route }: ScreenProps<'OfficePosting'>) {
  const { t } = useTranslation();
  const { postingId } = route.params;
  const live = useLive(postingById(postingId, useWorkplace().estateId));
  const correct = () => navigation.navigate('ComposePosting', { supersedesId: postingId });
  return (
    <Page
      title={t('postings.posting')}
      live={live}
      footer={
        live.data &&
        !barToCorrecting(live.data) && (
          <Button
            kind="soft"
            icon="edit-note"
            label={t('postings.compose.correct')}
            onPress={correct}
          />
        )
      }
    >
      <Loaded live={live}>
        {(posting) => (
          <PostingDetails posting={posting} postingRoute="OfficePosting" voteRoute="OfficeVote" />
        )}
      </Loaded>
    </Page>
  );
}
