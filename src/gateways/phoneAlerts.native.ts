import notifee, {
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { i18n } from '../i18n';
import type { AlertsGateway, OpenedAlert } from './alerts';

let permission: Promise<unknown> | undefined;
let opened: ((alert: OpenedAlert) => void) | undefined;

function open({ id, data }: Notification = {}) {
  if (id && typeof data?.path === 'string') opened?.({ id, path: data.path });
}

async function onEvent({ type, detail }: Event) {
  if (type === EventType.PRESS) open(detail.notification);
}

// Android can start the app without its screens just to deliver an event, so this cannot wait.
notifee.onBackgroundEvent(onEvent);

export const phoneAlerts: AlertsGateway | undefined = {
  async ids() {
    const [waiting, showing] = await Promise.all([
      notifee.getTriggerNotificationIds(),
      notifee.getDisplayedNotifications(),
    ]);
    const ours = showing.filter(({ notification }) => notification.data?.path);
    return [...waiting, ...ours.flatMap(({ id }) => id ?? [])];
  },

  async schedule({ id, at, title, body, path }) {
    // Asked once there is something to remind of. Refused alerts are still set, and show if the
    // person later allows them in the phone's settings.
    await (permission ??= notifee.requestPermission());
    const channelId = await notifee.createChannel({
      id: 'reminders',
      name: i18n.t('alerts.title'),
    });
    if (at <= Date.now()) return;
    await notifee.createTriggerNotification(
      { id, title, body, data: { path }, android: { channelId, pressAction: { id: 'default' } } },
      // Not an exact alarm, which would need a permission of its own.
      { type: TriggerType.TIMESTAMP, timestamp: at },
    );
  },

  cancel: (id) => notifee.cancelNotification(id),

  onOpened(callback) {
    opened = callback;
    notifee.getInitialNotification().then((launch) => open(launch?.notification), console.warn);
    const stop = notifee.onForegroundEvent(onEvent);
    return () => {
      opened = undefined;
      stop();
    };
  },
};
