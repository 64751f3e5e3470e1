import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { revokeSessions } from './revokeSessions.js';

export const signOutUser = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ userId: documentIdSchema }),

  handleRequest: ({ userId }, context) => revokeSessions(context, { userId, reason: 'signed-out-by-admin' }),
};
