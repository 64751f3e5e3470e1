import { getDocument } from '../database/documents.js';
import { getMembershipRef, getUserRef, getWorkspaceRef } from '../database/references.js';
import { OperationError } from '../operations/OperationError.js';

// A `caller` is a verified ID token: `{ uid, token }`.

const PASSWORD_MAX_AGE_MS = 15 * 60 * 1000;

export function hasSessionClaims({ token }) {
  return token.firebase?.sign_in_provider === 'custom' && typeof token.workspaceId === 'string';
}

export function isCurrentSession({ token }, user) {
  return user?.status === 'active' && user.sessionVersion === token.sessionVersion;
}

export function hasRecentPassword({ token }, now) {
  return token.firebase?.sign_in_provider === 'password' && now - token.auth_time * 1000 < PASSWORD_MAX_AGE_MS;
}

/** Returns `{ user, workspaceRef }`, or null when the account belongs to no workspace. */
export async function findMember(firestore, userId) {
  const membership = await getDocument(getMembershipRef(firestore, userId));
  if (!membership) {
    return null;
  }
  const workspaceRef = getWorkspaceRef(firestore, membership.workspaceId);
  const user = await getDocument(getUserRef(workspaceRef, userId));
  return user && { user, workspaceRef };
}

/** Requires a session that has passed both factors and has not been revoked. */
export async function authenticateMember({ firestore }, caller) {
  if (!hasSessionClaims(caller)) {
    throw new OperationError('mfa-required', `The token of user ${caller.uid} has no workspaceId claim`);
  }
  const workspaceRef = getWorkspaceRef(firestore, caller.token.workspaceId);
  const user = await getDocument(getUserRef(workspaceRef, caller.uid));
  if (!isCurrentSession(caller, user)) {
    throw new OperationError(
      'session-revoked',
      `sessionVersion ${caller.token.sessionVersion} of user ${caller.uid} is revoked`,
    );
  }
  return { user, workspaceRef };
}

/** Requires a recent password sign-in, so that a lost phone with the authenticator cannot sign itself in again. */
export async function authenticateFirstFactor({ firestore, caller, getNow }) {
  if (!hasRecentPassword(caller, getNow())) {
    throw new OperationError(
      'password-required',
      `User ${caller.uid} has no password sign-in within ${PASSWORD_MAX_AGE_MS} ms`,
    );
  }
  const member = await findMember(firestore, caller.uid);
  if (!member) {
    throw new OperationError('no-workspace', `User ${caller.uid} has no membership`);
  }
  if (member.user.status !== 'active') {
    throw new OperationError('deactivated', `User ${caller.uid} has status ${member.user.status}`);
  }
  return member;
}

/** The claims exist only in this token: `setCustomUserClaims` would also grant them to password-only sessions. */
export function createSessionToken(auth, { user, workspaceRef }) {
  return auth.createCustomToken(user.id, {
    workspaceId: workspaceRef.id,
    role: user.role,
    sessionVersion: user.sessionVersion,
  });
}
