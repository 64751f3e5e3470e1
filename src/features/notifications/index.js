import NotificationsScreen from './screens/NotificationsScreen';

export { default as NotificationHost } from './components/NotificationHost';

export const NOTIFICATION_SCREENS = { Notifications: NotificationsScreen };
