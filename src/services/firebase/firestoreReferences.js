import { encodeFields } from '@dostika/domain/documentCodec';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

// A `workspace` is `{ firestore, workspaceId }`. A `collectionPath` is relative to the workspace document, except
// WORKSPACES_PATH, which holds that document itself.

export const WORKSPACES_PATH = 'workspaces';

function getCollectionRef({ firestore, workspaceId }, collectionPath) {
  return collectionPath === WORKSPACES_PATH
    ? collection(firestore, WORKSPACES_PATH)
    : collection(firestore, WORKSPACES_PATH, workspaceId, collectionPath);
}

export function getDocumentRef(workspace, { collectionPath, id }) {
  return doc(getCollectionRef(workspace, collectionPath), id);
}

export function buildFirestoreQuery(workspace, definition) {
  return query(
    getCollectionRef(workspace, definition.collectionPath),
    ...definition.filters.map(([field, operator, value]) =>
      where(field, operator, encodeFields({ [field]: value })[field]),
    ),
    ...definition.orderBy.map(([field, direction]) => orderBy(field, direction)),
    limit(definition.limit),
  );
}
