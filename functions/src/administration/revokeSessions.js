import { encodeWithUpdatedAt, getRequiredDocument } from '../database/documents.js';
import { getUserRef } from '../database/references.js';

/**
 * Ends every session of a user at once, and removes their devices. The user's phones show `reason`.
 * `prepareChange(transaction, user)` may read and write further documents. It returns further user fields, or null
 * when there is nothing to change.
 */
export async function revokeSessions(
  { firestore, auth, workspaceRef },
  { userId, reason, prepareChange = () => ({}) },
) {
  const userRef = getUserRef(workspaceRef, userId);

  const isRevoked = await firestore.runTransaction(async (transaction) => {
    const user = await getRequiredDocument(transaction, userRef);
    const devices = await transaction.get(userRef.collection('devices'));
    const fields = await prepareChange(transaction, user);
    if (fields === null) {
      return false;
    }
    transaction.update(
      userRef,
      encodeWithUpdatedAt({ ...fields, sessionVersion: user.sessionVersion + 1, revocationReason: reason }),
    );
    devices.docs.forEach(({ ref }) => transaction.delete(ref));
    return true;
  });
  if (isRevoked) {
    await auth.revokeRefreshTokens(userId);
  }
}
