import { randomBytes } from 'node:crypto';

import { encodeFields } from '@dostika/domain/documentCodec';

import { decodeSnapshot, getDocument } from '../database/documents.js';
import { createLookupId } from '../database/references.js';
import { OperationError } from '../operations/OperationError.js';

// A state lasts from the start of the dialog to Meta's redirect, and a grant from there to the admin's choice. The
// grant's id travels only in the redirect, so forwarding a dialog link to someone else gains nothing.

// WhatsApp's dialog can include creating an account and verifying a number.
const STATE_VALIDITY_MS = 60 * 60 * 1000;
const GRANT_VALIDITY_MS = 15 * 60 * 1000;

function getStateRef(firestore, state) {
  return firestore.collection('oauthStates').doc(createLookupId(state));
}

export function getGrantRef(firestore, grantId) {
  return firestore.collection('oauthGrants').doc(createLookupId(grantId));
}

function generateToken() {
  return randomBytes(32).toString('hex');
}

export async function createState({ firestore, workspaceRef, user, getNow }, { type, returnUrl }) {
  const state = generateToken();
  const fields = { workspaceId: workspaceRef.id, userId: user.id, type, returnUrl };
  await getStateRef(firestore, state).create(encodeFields({ ...fields, expiresAt: getNow() + STATE_VALIDITY_MS }));
  return state;
}

/** Returns the state's fields to its first caller, and null to any other. */
export function consumeState({ firestore }, state) {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getStateRef(firestore, state));
    if (snapshot.exists) {
      transaction.delete(snapshot.ref);
    }
    return decodeSnapshot(snapshot);
  });
}

export async function createGrant({ firestore, secretCipher, getNow }, { workspaceId, userId }, accounts) {
  const grantId = generateToken();
  const encryptedAccounts = secretCipher.encryptSecret(JSON.stringify(accounts));
  await getGrantRef(firestore, grantId).create(
    encodeFields({ workspaceId, userId, encryptedAccounts, expiresAt: getNow() + GRANT_VALIDITY_MS }),
  );
  return grantId;
}

export async function getGrantedAccounts({ firestore, secretCipher, workspaceRef, user, getNow }, grantId) {
  const grant = await getDocument(getGrantRef(firestore, grantId));
  if (grant?.userId !== user.id || grant.workspaceId !== workspaceRef.id || grant.expiresAt <= getNow()) {
    throw new OperationError('oauth-expired', `User ${user.id} has no unexpired grant with this grantId`);
  }
  return JSON.parse(secretCipher.decryptSecret(grant.encryptedAccounts));
}
