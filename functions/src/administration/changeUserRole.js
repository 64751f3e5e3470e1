import { roleSchema } from '@dostika/domain/administrationSchemas';
import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { replaceCodesKnownTo } from './replaceInvitationCodes.js';
import { revokeSessions } from './revokeSessions.js';
import { assertNotLastAdmin } from './userGuards.js';

/** The role is a claim of the user's token, so a change signs the user out. */
export const changeUserRole = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ userId: documentIdSchema, role: roleSchema }),

  handleRequest({ userId, role }, context) {
    async function prepareChange(transaction, user) {
      if (user.role === role) {
        return null;
      }
      await assertNotLastAdmin(transaction, context.workspaceRef, user);
      await replaceCodesKnownTo(transaction, context, user);
      return { role };
    }
    return revokeSessions(context, { userId, reason: 'role-changed', prepareChange });
  },
};
