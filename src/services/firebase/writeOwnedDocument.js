import { encodeFields } from '@dostika/domain/documentCodec';
import { deleteDoc, serverTimestamp, setDoc } from 'firebase/firestore';

import { RequestError, throwRequestError } from '../RequestError';
import { getDocumentRef } from './firestoreReferences';

const TIMEOUT_MS = 15000;

/**
 * Merges `fields` into a document that the user owns, or deletes it when `fields` is null. Without a connection,
 * Firestore holds the write, which cannot be cancelled, and the promise stays pending.
 */
export function commitOwnedDocument(workspace, documentKey, fields) {
  const documentRef = getDocumentRef(workspace, documentKey);
  const write = fields
    ? setDoc(documentRef, { ...encodeFields(fields), updatedAt: serverTimestamp() }, { merge: true })
    : deleteDoc(documentRef);
  return write.catch(throwRequestError);
}

/** Like `commitOwnedDocument`, but rejects after `TIMEOUT_MS`. The write can still be committed later. */
export async function writeOwnedDocument(workspace, documentKey, fields) {
  const commit = commitOwnedDocument(workspace, documentKey, fields);
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new RequestError('unreachable')), TIMEOUT_MS);
  });
  await Promise.race([commit, timeout]).finally(() => clearTimeout(timer));
}
