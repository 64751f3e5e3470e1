import { StackActions } from '@react-navigation/native';

export function isRouteOpen(currentRoute, route) {
  return (
    currentRoute?.name === route.name &&
    Object.entries(route.params ?? {}).every(([key, value]) => currentRoute.params?.[key] === value)
  );
}

/** Opens `route` unless it is open. `navigate` would reuse a current screen of that name, despite its unsaved input. */
export function pushRoute(navigationRef, route) {
  if (!isRouteOpen(navigationRef.getCurrentRoute(), route)) {
    navigationRef.dispatch(StackActions.push(route.name, route.params));
  }
}
