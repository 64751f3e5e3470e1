import * as z from 'zod/mini';

import { commitWithRetry } from '../database/commitWithRetry.js';
import { getDocument } from '../database/documents.js';
import { getMfaCredentialRef } from '../database/references.js';
import { createEnrolmentUri, createMfaCredential, generateTotpSecret } from './mfaCredentials.js';
import { findMember, hasRecentPassword, hasSessionClaims, isCurrentSession } from './sessions.js';

// The secret is created once, so that it is unchanged when the user returns from the authenticator app.
function getOrCreateTotpSecret({ firestore, secretCipher }, { user, workspaceRef }) {
  const credentialRef = getMfaCredentialRef(workspaceRef, user.id);
  return commitWithRetry(firestore, async (batch) => {
    const credential = await getDocument(credentialRef);
    if (credential) {
      return secretCipher.decryptSecret(credential.encryptedTotpSecret);
    }
    const totpSecret = generateTotpSecret();
    batch.create(credentialRef, createMfaCredential(secretCipher, totpSecret));
    return totpSecret;
  });
}

export const getSignInState = {
  isSignInStep: true,
  inputSchema: z.strictObject({}),

  async handleRequest(input, context) {
    const { firestore, caller, getNow } = context;
    const member = await findMember(firestore, caller.uid);
    if (!member) {
      return { state: 'no-workspace' };
    }
    if (member.user.status !== 'active') {
      return { state: 'deactivated' };
    }
    if (hasSessionClaims(caller)) {
      return { state: isCurrentSession(caller, member.user) ? 'signed-in' : 'session-revoked' };
    }
    if (!hasRecentPassword(caller, getNow())) {
      return { state: 'password-required' };
    }
    if (member.user.mfaEnrolled) {
      return { state: 'totp-required' };
    }
    const totpSecret = await getOrCreateTotpSecret(context, member);
    return { state: 'enrolment-required', enrolmentUri: createEnrolmentUri(totpSecret, member.user.email) };
  },
};
