import { encodeFields } from '@dostika/domain/documentCodec';

import { commitWithRetry, updateIfUnchanged } from '../database/commitWithRetry.js';
import { decodeSnapshot, encodeWithUpdatedAt } from '../database/documents.js';
import { getMfaCredentialRef, getMfaResetRef, getUserRef } from '../database/references.js';
import { OperationError } from '../operations/OperationError.js';
import { authenticateFirstFactor, createSessionToken } from './sessions.js';

const ATTEMPTS_PER_LOCK = 5;
const FIRST_LOCK_MS = 5 * 60 * 1000;
const MAX_LOCK_MS = 24 * 60 * 60 * 1000;

// Each further lock doubles, because a fixed lock still allows thousands of guesses a week.
function getFailureUpdate(credential, now) {
  const failedAttemptCount = credential.failedAttemptCount + 1;
  if (failedAttemptCount % ATTEMPTS_PER_LOCK !== 0) {
    return { failedAttemptCount };
  }
  const previousLockCount = failedAttemptCount / ATTEMPTS_PER_LOCK - 1;
  return { failedAttemptCount, lockExpiresAt: now + Math.min(MAX_LOCK_MS, FIRST_LOCK_MS * 2 ** previousLockCount) };
}

function assertCredentialUsable(credential, userId, now) {
  if (!credential) {
    throw new OperationError('invalid-code', `User ${userId} has not started enrolment`);
  }
  if (credential.lockExpiresAt !== null && credential.lockExpiresAt > now) {
    const minutes = Math.ceil((credential.lockExpiresAt - now) / 60000);
    throw new OperationError('too-many-attempts', `User ${userId} is locked for ${minutes} minutes`, { minutes });
  }
}

/**
 * Checks a second factor under the attempt limit and returns `{ customToken, ...result }`.
 * `checkCode(credential)` returns null for a wrong code, otherwise `{ credentialUpdate, result? }`.
 * The outcome is revealed only after its commit, so concurrent attempts cannot exceed the limit.
 */
export async function verifySecondFactor(context, checkCode) {
  const member = await authenticateFirstFactor(context);
  const { user, workspaceRef } = member;

  const verification = await commitWithRetry(context.firestore, async (batch) => {
    const snapshot = await getMfaCredentialRef(workspaceRef, user.id).get();
    const credential = decodeSnapshot(snapshot);
    assertCredentialUsable(credential, user.id, context.getNow());

    const outcome = checkCode(credential);
    const update = outcome
      ? { ...outcome.credentialUpdate, failedAttemptCount: 0, lockExpiresAt: null }
      : getFailureUpdate(credential, context.getNow());
    updateIfUnchanged(batch, snapshot, encodeFields(update));
    if (outcome && !user.mfaEnrolled) {
      batch.update(getUserRef(workspaceRef, user.id), encodeWithUpdatedAt({ mfaEnrolled: true }));
      batch.delete(getMfaResetRef(workspaceRef, user.id));
    }
    return outcome;
  });

  if (!verification) {
    throw new OperationError('invalid-code', `The code of user ${user.id} is wrong or already used`);
  }
  return { ...verification.result, customToken: await createSessionToken(context.auth, member) };
}
