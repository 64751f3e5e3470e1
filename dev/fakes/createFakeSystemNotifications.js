export function createFakeSystemNotifications({ isGranted = true, pushToken = null } = {}) {
  const notificationsById = new Map();
  let permission = { isGranted, canAskAgain: false };
  let badgeCount = 0;
  let tapListener = null;
  let launchTapData = null;

  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = { isGranted: permission.isGranted || permission.canAskAgain, canAskAgain: false };
      return permission;
    },
    setChannelName: async () => undefined,
    getPushToken: async () => pushToken,
    async scheduleNotification(notification) {
      notificationsById.set(notification.id, notification);
    },
    listScheduledIds: async () =>
      [...notificationsById.values()].filter(({ at }) => at > Date.now()).map(({ id }) => id),
    async removeNotification(id) {
      notificationsById.delete(id);
    },
    async removeAllNotifications() {
      notificationsById.clear();
      badgeCount = 0;
    },
    async setBadgeCount(count) {
      badgeCount = count;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchTapData) {
        listener(launchTapData);
        launchTapData = null;
      }
      return () => {
        tapListener = null;
      };
    },
    controls: {
      listNotifications: () => [...notificationsById.values()],
      getBadgeCount: () => badgeCount,
      setPermission(value) {
        permission = value;
      },
      tapNotification(data) {
        launchTapData = tapListener ? null : data;
        tapListener?.(data);
      },
    },
  };
}
