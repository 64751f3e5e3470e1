import { getSipPasswordRef } from './references.js';

/** Adds the deletion of a user's SIP password to `writer`, a batch or transaction. The user need not have one. */
export function addSipPasswordDeletion(writer, workspaceRef, userId) {
  writer.delete(getSipPasswordRef(workspaceRef, userId));
}
