/** Returns a collection as it will be once its queued owner writes are sent. Each such document has `outboxEntry`. */
export function applyOwnerWrites(documentsById, outboxEntries, collectionPath) {
  const entries = outboxEntries.filter((entry) => entry.documentKey?.collectionPath === collectionPath);
  if (entries.length === 0) {
    return documentsById;
  }

  const result = { ...documentsById };
  for (const entry of entries) {
    const { id } = entry.documentKey;
    // A refused change must not look saved. The text of a refused new document stays until it is discarded.
    if (entry.status === 'refused' && id in documentsById) {
      result[id] = { ...documentsById[id], outboxEntry: entry };
    } else if (entry.fields === null) {
      delete result[id];
    } else if (entry.isCreation || id in result) {
      result[id] = { ...result[id], ...entry.fields, id, outboxEntry: entry };
    }
  }
  return result;
}
