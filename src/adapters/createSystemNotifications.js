import * as Notifications from 'expo-notifications';

const ANDROID_CHANNEL_ID = 'default';

function convertPermission({ granted, canAskAgain }) {
  return { isGranted: granted, canAskAgain };
}

function getNotificationData({ request }) {
  return request.content.data ?? {};
}

/** The phone's notification centre. A notification is `{ id, title, body, data }`; `data.route` is what a tap opens. */
export function createSystemNotifications() {
  // In the foreground the app shows its own banner, unless a notification asks for the system's.
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const shouldShow = Boolean(getNotificationData(notification).shouldShowInForeground);
      return {
        shouldShowBanner: shouldShow,
        shouldShowList: shouldShow,
        shouldPlaySound: shouldShow,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),

    /** Android files notifications under a channel that its settings list by `name`. It has no effect on iOS. */
    async setChannelName(name) {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },

    /** Returns the operating system's own token, or null on a device that cannot receive pushes. */
    async getPushToken() {
      try {
        return (await Notifications.getDevicePushTokenAsync()).data;
      } catch (error) {
        console.warn(`This device has no push token: ${error.message}`);
        return null;
      }
    },

    /** Shows a notification at time `at`, or at once without one. It replaces any with the same `id`. */
    async scheduleNotification({ id, at, title, body, data }) {
      const schedule = at && { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at };
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: { ...schedule, channelId: ANDROID_CHANNEL_ID },
      });
    },

    async listScheduledIds() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
    },

    /** Cancels the notification if it is scheduled, and dismisses it if it is shown. */
    async removeNotification(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },

    async removeAllNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.setBadgeCountAsync(0);
    },

    async setBadgeCount(count) {
      await Notifications.setBadgeCountAsync(count);
    },

    /** Calls `listener(data)` once for each tap, including the one that launched the app. */
    subscribeToTaps(listener) {
      function handleResponse(response) {
        if (response) {
          Notifications.clearLastNotificationResponse();
          listener(getNotificationData(response.notification));
        }
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
