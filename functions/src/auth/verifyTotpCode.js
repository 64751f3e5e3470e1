import { totpCodeSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { findTotpTimeStep, generateRecoveryCodes, hashRecoveryCode } from './mfaCredentials.js';
import { verifySecondFactor } from './verifySecondFactor.js';

export const verifyTotpCode = {
  isSignInStep: true,
  inputSchema: z.strictObject({ code: totpCodeSchema }),

  handleRequest({ code }, context) {
    const { secretCipher, getNow } = context;

    return verifySecondFactor(context, (credential) => {
      const timeStep = findTotpTimeStep(secretCipher.decryptSecret(credential.encryptedTotpSecret), code, getNow());
      if (timeStep === null || timeStep <= credential.lastUsedTimeStep) {
        return null;
      }
      if (credential.hasSavedRecoveryCodes && credential.recoveryCodeHashes.length > 0) {
        return { credentialUpdate: { lastUsedTimeStep: timeStep } };
      }
      // New codes are issued until the user confirms them, because a response can be lost.
      const recoveryCodes = generateRecoveryCodes();
      return {
        credentialUpdate: {
          lastUsedTimeStep: timeStep,
          recoveryCodeHashes: recoveryCodes.map((recoveryCode) => hashRecoveryCode(secretCipher, recoveryCode)),
          hasSavedRecoveryCodes: false,
        },
        result: { recoveryCodes },
      };
    });
  },
};
