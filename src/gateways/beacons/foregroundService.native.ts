import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import { i18n } from '../../i18n';

const id = 'auto-open';

/** Keeps the app, and so its scan and its timers, running on Android with the screen off. */
export async function startForegroundService() {
  // The service lasts until this task ends or it is stopped.
  notifee.registerForegroundService(() => new Promise(() => {}));
  const channelId = await notifee.createChannel({
    id,
    name: i18n.t('doors.auto.name'),
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id,
    title: i18n.t('doors.auto.on'),
    body: i18n.t('doors.auto.privacy'),
    android: {
      channelId,
      asForegroundService: true,
      // Only this type carries the location permission, which beacons need, into the background.
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      ongoing: true,
      pressAction: { id: 'default' },
    },
  });
}

export const stopForegroundService = () => notifee.stopForegroundService();
