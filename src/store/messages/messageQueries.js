const PAGE_SIZE = 50;

export function createThreadQuery(collectionPath) {
  return { collectionPath, filters: [], orderBy: [['at', 'desc']], limit: PAGE_SIZE };
}

/** Both queries start at `anchorAt` and page away from it. */
export function createAnchoredThreadQueries(collectionPath, anchorAt) {
  const limit = PAGE_SIZE / 2;
  return {
    olderQuery: { collectionPath, filters: [['at', '<', anchorAt]], orderBy: [['at', 'desc']], limit },
    newerQuery: { collectionPath, filters: [['at', '>=', anchorAt]], orderBy: [['at', 'asc']], limit },
  };
}
