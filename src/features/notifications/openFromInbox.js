import { isRouteOpen } from '../../services/routes';

/** Opens a notification's route directly above the Inbox, so that Back leads there. */
export function openFromInbox(navigationRef, route) {
  if (isRouteOpen(navigationRef.getCurrentRoute(), route)) {
    return;
  }
  const [tabsRoute] = navigationRef.getRootState().routes;
  // One action, so that a LeaveFormGuard blocks or repeats the whole navigation.
  navigationRef.reset({ index: 1, routes: [{ ...tabsRoute, params: { screen: 'Inbox' } }, route] });
}
