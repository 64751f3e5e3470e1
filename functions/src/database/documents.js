import { decodeFields, encodeFields } from '@dostika/domain/documentCodec';
import { FieldValue } from 'firebase-admin/firestore';

import { OperationError } from '../operations/OperationError.js';

/** Returns the fields with `id` and with times in epoch milliseconds, or null when the document does not exist. */
export function decodeSnapshot(snapshot) {
  return snapshot.exists ? { ...decodeFields(snapshot.data()), id: snapshot.id } : null;
}

export function decodeRequiredSnapshot(snapshot) {
  if (!snapshot.exists) {
    throw new OperationError('not-found', `Document ${snapshot.ref.path} does not exist`);
  }
  return decodeSnapshot(snapshot);
}

export async function getDocument(documentRef) {
  return decodeSnapshot(await documentRef.get());
}

export async function getRequiredDocument(transaction, documentRef) {
  return decodeRequiredSnapshot(await transaction.get(documentRef));
}

/** Encodes `fields` and sets `updatedAt` to the commit time, which phones use as their synchronization cursor. */
export function encodeWithUpdatedAt(fields) {
  return { ...encodeFields(fields), updatedAt: FieldValue.serverTimestamp() };
}
