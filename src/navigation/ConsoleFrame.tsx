import { useRoute } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { estatesWithRole, noAccess, standingIn, type EstateRole } from '../../domain/access';
import { LoadingRows } from '../components/LoadingRows';
import { Message } from '../components/Message';
import { Page } from '../components/Page';
import { WorkplaceContext } from '../context/place';
import { useSession } from '../stores/session';
import { useConsoleMenu } from './consoleMenu';
import { SideMenu } from './SideMenu';

const wideFrom = 900;

/** Checks the role, settles which estate is being worked for, and adds the side menu where it fits. */
export function ConsoleFrame({ needs, children }: PropsWithChildren<{ needs: EstateRole }>) {
  const { t } = useTranslation();
  const route = useRoute();
  const wide = useWindowDimensions().width >= wideFrom;
  const { access, chosenWorkplaceId } = useSession();
  const estateIds = estatesWithRole(access ?? noAccess, needs);
  const estateId = estateIds.find((id) => id === chosenWorkplaceId) ?? estateIds[0];
  const menu = useConsoleMenu(estateId ?? '');

  if (!access || !estateId) {
    return (
      <Page title={t(needs === 'merchant' ? 'console.merchant' : 'console.staff')}>
        {access ? (
          <Message icon="lock" title={t('console.closed.title')} body={t('console.closed.body')} />
        ) : (
          <LoadingRows />
        )}
      </Page>
    );
  }
  const inMenu = menu.some((entry) => entry.route === route.name);
  return (
    <WorkplaceContext
      key={estateId}
      value={{ ...standingIn(access, estateId), estateId, wide, inMenu }}
    >
      <View className="flex-1 flex-row">
        {wide && <SideMenu menu={menu} />}
        <View className="flex-1">{children}</View>
      </View>
    </WorkplaceContext>
  );
}
