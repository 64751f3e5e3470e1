import { FieldValue } from 'firebase-admin/firestore';

import { getDocument } from '../database/documents.js';
import { OperationError } from '../operations/OperationError.js';

export async function getRequiredPbx(workspaceRef) {
  const { pbx } = await getDocument(workspaceRef);
  if (!pbx) {
    throw new OperationError('no-pbx', `Workspace ${workspaceRef.id} has no PBX settings`);
  }
  return pbx;
}

/** Phones cannot listen to their credentials, so they fetch them again when `pbx.updatedAt` changes. */
export function addCredentialRefresh(writer, workspaceRef) {
  writer.update(workspaceRef, { 'pbx.updatedAt': FieldValue.serverTimestamp() });
}
