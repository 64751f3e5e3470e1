import { encodeFields } from '@dostika/domain/documentCodec';
import { deleteDoc, serverTimestamp, setDoc } from 'firebase/firestore';

import { RequestError, throwRequestError } from '../RequestError';
import { getDocumentRef } from './firestoreReferences';

const TIMEOUT_MS = 15000;

/** Merges `fields` into a document that the user owns, or deletes it when `fields` is null. */
export async function writeOwnedDocument(workspace, documentKey, fields) {
  const documentRef = getDocumentRef(workspace, documentKey);
  const write = fields
    ? setDoc(documentRef, { ...encodeFields(fields), updatedAt: serverTimestamp() }, { merge: true })
    : deleteDoc(documentRef);

  // Without a connection, Firestore's promise stays pending.
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new RequestError('unreachable')), TIMEOUT_MS);
  });
  await Promise.race([write.catch(throwRequestError), timeout]).finally(() => clearTimeout(timer));
}
