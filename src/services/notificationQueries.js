const PAGE_SIZE = 15;

export function getNotificationsPath(userId) {
  return `users/${userId}/notifications`;
}

export function createNotificationsQuery(userId) {
  return { collectionPath: getNotificationsPath(userId), filters: [], orderBy: [['at', 'desc']], limit: PAGE_SIZE };
}
