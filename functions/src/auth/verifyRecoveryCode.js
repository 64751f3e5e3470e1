import { recoveryCodeSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { hashRecoveryCode } from './mfaCredentials.js';
import { verifySecondFactor } from './verifySecondFactor.js';

export const verifyRecoveryCode = {
  isSignInStep: true,
  inputSchema: z.strictObject({ code: recoveryCodeSchema }),

  handleRequest({ code }, context) {
    const codeHash = hashRecoveryCode(context.secretCipher, code);

    return verifySecondFactor(context, ({ recoveryCodeHashes }) => {
      if (!recoveryCodeHashes.includes(codeHash)) {
        return null;
      }
      return { credentialUpdate: { recoveryCodeHashes: recoveryCodeHashes.filter((hash) => hash !== codeHash) } };
    });
  },
};
