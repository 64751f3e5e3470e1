const WATCHED_COLLECTIONS = ['messages', 'channels', 'unprocessedEvents'];
const EXCERPT_LENGTH = 60;

/** Returns the watched documents by path. */
export async function readDocumentVersions(firestore) {
  const results = await Promise.all(WATCHED_COLLECTIONS.map((name) => firestore.collectionGroup(name).get()));
  return new Map(results.flatMap(({ docs }) => docs).map((snapshot) => [snapshot.ref.path, snapshot]));
}

function describeDocument(snapshot) {
  const { type, body, status, description } = snapshot.data();
  return `${type ?? ''} ${JSON.stringify((body ?? status ?? description ?? '').slice(0, EXCERPT_LENGTH))}`;
}

export function describeChanges(previousVersions, versions) {
  return [...versions]
    .filter(([path, snapshot]) => !previousVersions.get(path)?.updateTime.isEqual(snapshot.updateTime))
    .map(
      ([path, snapshot]) =>
        `${previousVersions.has(path) ? 'changed' : 'created'} ${path} ${describeDocument(snapshot)}`,
    );
}
