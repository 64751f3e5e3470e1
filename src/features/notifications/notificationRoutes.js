export function isRouteOpen(currentRoute, route) {
  return (
    currentRoute?.name === route.name &&
    Object.entries(route.params ?? {}).every(([key, value]) => currentRoute.params?.[key] === value)
  );
}

/** Opens a notification's route directly above the Inbox, so that Back leads there. */
export function openFromInbox(navigationRef, route) {
  navigationRef.navigate('MainTabs', { screen: 'Inbox' }, { pop: true });
  navigationRef.navigate(route.name, route.params);
}
