import { rankMatches } from '@dostika/domain/searchRanking';

/**
 * Ranks the cached matches together with `serverResult`, which is `{ records, hasMore }` once it has arrived.
 * A complete server result replaces them, because the cache can hold a record that was deleted or renamed.
 */
export function mergeMatches({ collectionName, cachedRecordsById, serverResult, terms }) {
  const serverRecords = serverResult?.records ?? [];
  const serverIds = new Set(serverRecords.map(({ id }) => id));
  const cachedRecords = serverResult?.hasMore === false ? [] : Object.values(cachedRecordsById);
  return rankMatches(
    collectionName,
    [...serverRecords, ...cachedRecords.filter(({ id }) => !serverIds.has(id))],
    terms,
  );
}
