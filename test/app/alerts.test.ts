import { expect, jest, test } from '@jest/globals';
import notifee, { EventType, TriggerType } from '@notifee/react-native';
import { phoneAlerts } from '../../src/gateways/phoneAlerts';

const alert = { id: 'home:bill:1', title: 'Water', body: 'Due soon', path: '/bills/1' };

test('alerts ask for permission once, and none is set in the past', async () => {
  const at = Date.now() + 60_000;
  await phoneAlerts.schedule({ ...alert, at });
  await phoneAlerts.schedule({ ...alert, at: 1 });
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
    [
      { id: alert.id, title: 'Water', data: { path: alert.path } },
      { type: TriggerType.TIMESTAMP, timestamp: at },
    ],
  ]);
});

test('alerts that are showing can be cancelled too', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValueOnce(['waiting']);
  notifee.getDisplayedNotifications.mockResolvedValueOnce([
    { id: 'showing', notification: { data: { path: alert.path } } },
    { id: 'not ours', notification: {} },
  ]);
  expect(await phoneAlerts.ids()).toEqual(['waiting', 'showing']);
});

test('alerts open from a cold start, the background and the foreground', async () => {
  const [opened, detail] = [
    jest.fn(),
    { notification: { id: alert.id, data: { path: alert.path } } },
  ];
  notifee.getInitialNotification.mockResolvedValueOnce(detail);
  phoneAlerts.onOpened(opened);
  for (const listening of [notifee.onBackgroundEvent, notifee.onForegroundEvent]) {
    for (const type of [EventType.DELIVERED, EventType.PRESS])
      await listening.mock.calls[0][0]({ type, detail });
  }
  expect(opened.mock.calls).toEqual(Array(3).fill([{ id: alert.id, path: alert.path }]));
});
