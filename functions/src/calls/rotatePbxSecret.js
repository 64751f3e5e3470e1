import { randomBytes } from 'node:crypto';

import * as z from 'zod/mini';

import { getPbxSecretsRef } from './references.js';

const SECRET_BYTES = 24;

export async function storePbxSecret({ workspaceRef, secretCipher }, secret) {
  await getPbxSecretsRef(workspaceRef).set({ eventSecretHash: secretCipher.hashSecret(secret) }, { merge: true });
}

/** Replaces the secret with which the PBX posts events. Only its hash is stored, so it is returned only here. */
export const rotatePbxSecret = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({}),

  async handleRequest(input, context) {
    const secret = randomBytes(SECRET_BYTES).toString('hex');
    await storePbxSecret(context, secret);
    return { secret };
  },
};
