import { commitWithRetry } from '../database/commitWithRetry.js';
import { getDocument } from '../database/documents.js';
import { getMfaCredentialRef } from '../database/references.js';
import { createEnrolmentUri, createMfaCredential, generateTotpSecret } from './mfaCredentials.js';

/** The secret is created once, so that it is unchanged when the user returns from the authenticator app. */
export async function createEnrolmentState({ firestore, secretCipher }, { user, workspaceRef }) {
  const credentialRef = getMfaCredentialRef(workspaceRef, user.id);
  const totpSecret = await commitWithRetry(firestore, async (batch) => {
    const credential = await getDocument(credentialRef);
    if (credential) {
      return secretCipher.decryptSecret(credential.encryptedTotpSecret);
    }
    const newSecret = generateTotpSecret();
    batch.create(credentialRef, createMfaCredential(secretCipher, newSecret));
    return newSecret;
  });
  return { state: 'enrolment-required', enrolmentUri: createEnrolmentUri(totpSecret, user.email) };
}
