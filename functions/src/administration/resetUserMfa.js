import { accessCodeSchema } from '@dostika/domain/administrationSchemas';
import { encodeFields } from '@dostika/domain/documentCodec';
import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { createEnrolmentState } from '../auth/enrolment.js';
import { authenticateFirstFactor } from '../auth/sessions.js';
import { getDocument } from '../database/documents.js';
import { getMfaCredentialRef, getMfaResetRef } from '../database/references.js';
import { OperationError } from '../operations/OperationError.js';
import { ACCESS_CODE_VALIDITY_MS, generateAccessCode, hashAccessCode } from '../security/accessCodes.js';
import { revokeSessions } from './revokeSessions.js';

/** Removes a user's authenticator and recovery codes. Returns the code that the user needs to enrol again. */
export async function resetMfa(context, userId) {
  const { workspaceRef, getNow } = context;
  const code = generateAccessCode();

  function prepareChange(transaction) {
    transaction.delete(getMfaCredentialRef(workspaceRef, userId));
    transaction.set(
      getMfaResetRef(workspaceRef, userId),
      encodeFields({ codeHash: hashAccessCode(code), validUntilAt: getNow() + ACCESS_CODE_VALIDITY_MS }),
    );
    return { mfaEnrolled: false };
  }
  await revokeSessions(context, { userId, reason: 'mfa-reset', prepareChange });
  return code;
}

export const resetUserMfa = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ userId: documentIdSchema }),

  async handleRequest({ userId }, context) {
    // The reset would sign the caller out before the code could be read.
    if (userId === context.user.id) {
      throw new OperationError('invalid-input', 'userId is the caller', { field: 'userId' });
    }
    return { code: await resetMfa(context, userId) };
  },
};

/** After a reset, the password alone never reveals the new secret. Completing the enrolment uses the code up. */
export const redeemMfaResetCode = {
  isSignInStep: true,
  inputSchema: z.strictObject({ code: accessCodeSchema }),

  async handleRequest({ code }, context) {
    const member = await authenticateFirstFactor(context);
    const reset = await getDocument(getMfaResetRef(member.workspaceRef, member.user.id));
    if (member.user.mfaEnrolled || reset?.codeHash !== hashAccessCode(code) || reset.validUntilAt <= context.getNow()) {
      throw new OperationError('invalid-reset-code', `code is not the current reset code of user ${member.user.id}`, {
        field: 'code',
      });
    }
    return createEnrolmentState(context, member);
  },
};
