import { pushRoute } from '../../services/routes';

/** Opens a notification's route directly above the Inbox, so that Back leads there. */
export function openFromInbox(navigationRef, route) {
  navigationRef.navigate('MainTabs', { screen: 'Inbox' }, { pop: true });
  pushRoute(navigationRef, route);
}
