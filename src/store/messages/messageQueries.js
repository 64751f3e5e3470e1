const PAGE_SIZE = 50;

export function createThreadQuery(collectionPath) {
  return { collectionPath, filters: [], orderBy: [['at', 'desc']], limit: PAGE_SIZE };
}
