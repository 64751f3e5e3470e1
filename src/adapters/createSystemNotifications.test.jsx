import * as Notifications from 'expo-notifications';

import { createSystemNotifications } from './createSystemNotifications';

const DATA = { route: { name: 'Conversation' } };
const NOTIFICATION = { request: { content: { data: DATA } } };

test("suppresses the system's banner in the foreground", async () => {
  createSystemNotifications();

  const behaviour = await Notifications.setNotificationHandler.mock.lastCall[0].handleNotification(NOTIFICATION);

  expect(behaviour).toMatchObject({ shouldShowBanner: false, shouldShowList: false });
});

test("returns the operating system's own token", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'native-token' });

  expect(await createSystemNotifications().getPushToken()).toBe('native-token');
});

test.each([
  [undefined, { channelId: 'default' }],
  [5000, { type: 'date', date: 5000, channelId: 'default' }],
])('schedules a notification at %s with the trigger %j', async (at, trigger) => {
  await createSystemNotifications().scheduleNotification({ id: 'c1', at, title: 'Elif', body: 'Hello', data: DATA });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith({
    identifier: 'c1',
    content: { title: 'Elif', body: 'Hello', data: DATA, sound: true },
    trigger,
  });
});

test('reports the tap that launched the app, and clears it', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: NOTIFICATION });
  const listener = jest.fn();

  createSystemNotifications().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(DATA);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
