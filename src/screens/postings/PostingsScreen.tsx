import { useTranslation } from 'react-i18next';
import { hasRole } from '../../../domain/access';
import { ListPage } from '../../components/ListPage';
import type { TopAction } from '../../components/TopBar';
import { useHome } from '../../context/place';
import type { ScreenProps } from '../../navigation/routeTable';
import { useAccess, useSession } from '../../stores/session';
import { PostingCard } from './PostingCard';
import { useFeed } from './useFeed';

export function PostingsScreen({ navigation }: ScreenProps<'Postings'>) {
  const { t } = useTranslation();
  const { estateId } = useHome();
  const compose: TopAction = {
    icon: 'edit',
    primary: true,
    label: t('postings.compose.title'),
    onPress() {
      useSession.setState({ chosenWorkplaceId: estateId });
      navigation.navigate('ComposePosting');
    },
  };

  return (
    <ListPage
      {...useFeed(estateId, { body: t('postings.emptyBody') })}
      actions={hasRole(useAccess(), estateId, 'office') ? [compose] : []}
      renderItem={(posting) => (
        <PostingCard
          posting={posting}
          onPress={() => navigation.navigate('Posting', { postingId: posting.id })}
        />
      )}
    />
  );
}
