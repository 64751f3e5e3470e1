import { accessCodeSchema, nameSchema, passwordSchema } from '@dostika/domain/administrationSchemas';
import { encodeFields } from '@dostika/domain/documentCodec';
import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod/mini';

import { commitWithRetry, updateIfUnchanged } from '../database/commitWithRetry.js';
import { decodeSnapshot, encodeWithUpdatedAt } from '../database/documents.js';
import { getMembershipRef, getUserRef, getWorkspaceRef } from '../database/references.js';
import { OperationError } from '../operations/OperationError.js';
import { hashAccessCode } from '../security/accessCodes.js';
import { findAccount } from './invitations.js';

const LEASE_MS = 90000;

function createInvalidInvitationError() {
  return new OperationError('invalid-invitation', 'code is unknown, used, revoked or expired', { field: 'code' });
}

async function findInvitationSnapshot({ firestore, getNow }, code) {
  const [snapshot] = (
    await firestore.collection('invitations').where('codeHash', '==', hashAccessCode(code)).limit(1).get()
  ).docs;
  const invitation = snapshot && decodeSnapshot(snapshot);
  if (!invitation || invitation.validUntilAt <= getNow() || invitation.leaseExpiresAt > getNow()) {
    throw createInvalidInvitationError();
  }
  return snapshot;
}

// Anyone can register any address with Firebase. Such an account is deleted, and its user id gains nothing.
async function replaceAccount(context, { email, password }) {
  const account = await findAccount(context, email);
  if (account?.hasMembership) {
    throw new OperationError('email-in-use', `The invited address belongs to member ${account.userId}`);
  }
  if (account) {
    await context.auth.deleteUser(account.userId);
  }
  return (await context.auth.createUser({ email, password })).uid;
}

function grantMembership(firestore, invitationRef, { userId, name }) {
  return firestore.runTransaction(async (transaction) => {
    const invitation = decodeSnapshot(await transaction.get(invitationRef));
    if (!invitation) {
      throw createInvalidInvitationError();
    }
    const { workspaceId, email, role, extension, language, teamIds } = invitation;
    const workspaceRef = getWorkspaceRef(firestore, workspaceId);
    const teams = await Promise.all(
      teamIds.map((teamId) => transaction.get(workspaceRef.collection('teams').doc(teamId))),
    );

    transaction.delete(invitationRef);
    transaction.create(getMembershipRef(firestore, userId), { workspaceId });
    const user = {
      workspaceId,
      name,
      email,
      role,
      extension,
      language,
      availability: 'available',
      mfaEnrolled: false,
      status: 'active',
      sessionVersion: 1,
    };
    transaction.create(getUserRef(workspaceRef, userId), encodeWithUpdatedAt(user));
    teams
      .filter(({ exists }) => exists)
      .forEach(({ ref }) => transaction.update(ref, { memberIds: FieldValue.arrayUnion(userId) }));
  });
}

export const getInvitation = {
  isPublic: true,
  inputSchema: z.strictObject({ code: accessCodeSchema }),

  async handleRequest({ code }, context) {
    const { email, workspaceId } = (await findInvitationSnapshot(context, code)).data();
    return { email, workspaceName: (await getWorkspaceRef(context.firestore, workspaceId).get()).get('name') };
  },
};

/** The only way to become a member. The code is the credential, so the caller needs no account. */
export const acceptInvitation = {
  isPublic: true,
  inputSchema: z.strictObject({ code: accessCodeSchema, name: nameSchema, password: passwordSchema }),

  async handleRequest({ code, name, password }, context) {
    const { firestore, getNow } = context;
    // Authentication is outside the transaction, so a lease keeps a concurrent request from replacing the account.
    const snapshot = await commitWithRetry(firestore, async (batch) => {
      const foundSnapshot = await findInvitationSnapshot(context, code);
      updateIfUnchanged(batch, foundSnapshot, encodeFields({ leaseExpiresAt: getNow() + LEASE_MS }));
      return foundSnapshot;
    });

    try {
      const userId = await replaceAccount(context, { email: snapshot.get('email'), password });
      await grantMembership(firestore, snapshot.ref, { userId, name });
    } catch (error) {
      if ((await snapshot.ref.get()).exists) {
        await snapshot.ref.update({ leaseExpiresAt: null });
      }
      throw error;
    }
  },
};
