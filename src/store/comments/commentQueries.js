const PAGE_SIZE = 30;

export function createCommentsQuery(statuses, limit = PAGE_SIZE) {
  return { collectionPath: 'comments', filters: [['status', 'in', statuses]], orderBy: [['at', 'desc']], limit };
}
