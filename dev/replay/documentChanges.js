const WATCHED_COLLECTIONS = ['messages', 'comments', 'channels', 'unprocessedEvents'];
const EXCERPT_LENGTH = 60;

/** Returns the watched documents by path. */
export async function readDocumentVersions(firestore) {
  const results = await Promise.all(WATCHED_COLLECTIONS.map((name) => firestore.collectionGroup(name).get()));
  return new Map(results.flatMap(({ docs }) => docs).map((snapshot) => [snapshot.ref.path, snapshot]));
}

function describeDocument(snapshot) {
  const { type, body, status, description, email, attachments = [] } = snapshot.data();
  const texts = [email?.subject, body ?? description, ...attachments.map(({ name, mime }) => name ?? mime)];
  return [type ?? status, ...texts.filter(Boolean).map((text) => JSON.stringify(text.slice(0, EXCERPT_LENGTH)))].join(
    ' ',
  );
}

export function describeChanges(previousVersions, versions) {
  return [...versions]
    .filter(([path, snapshot]) => !previousVersions.get(path)?.updateTime.isEqual(snapshot.updateTime))
    .map(
      ([path, snapshot]) =>
        `${previousVersions.has(path) ? 'changed' : 'created'} ${path} ${describeDocument(snapshot)}`,
    );
}
