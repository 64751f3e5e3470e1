import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { addSipPasswordDeletion } from '../calls/addSipPasswordDeletion.js';
import { encodeWithUpdatedAt, getRequiredDocument } from '../database/documents.js';
import { getUserRef } from '../database/references.js';
import { addJob } from '../jobs/addJob.js';
import { OperationError } from '../operations/OperationError.js';
import { replaceCodesKnownTo } from './replaceInvitationCodes.js';
import { revokeSessions } from './revokeSessions.js';
import { assertNotLastAdmin } from './userGuards.js';

/** The user's open work goes to `successorId`, or becomes unassigned. The user document stays, for the history. */
export const deactivateUser = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({
    userId: documentIdSchema,
    successorId: z._default(z.nullable(documentIdSchema), null),
  }),

  handleRequest({ userId, successorId }, context) {
    const { workspaceRef } = context;

    async function prepareChange(transaction, user) {
      if (user.status === 'deactivated') {
        return null;
      }
      await assertNotLastAdmin(transaction, workspaceRef, user);
      const successor = successorId && (await getRequiredDocument(transaction, getUserRef(workspaceRef, successorId)));
      if (successor && (successor.status !== 'active' || successorId === userId)) {
        throw new OperationError('assignee-deactivated', `successorId ${successorId} is not an active user`);
      }
      await replaceCodesKnownTo(transaction, context, user);
      addSipPasswordDeletion(transaction, workspaceRef, userId);
      addJob(transaction, context, 'userDeactivated', { userId, successorId, actorId: context.user.id });
      return { status: 'deactivated', availability: 'offline', extension: '' };
    }
    return revokeSessions(context, { userId, reason: 'signed-out-by-admin', prepareChange });
  },
};

export const reactivateUser = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ userId: documentIdSchema }),

  async handleRequest({ userId }, { firestore, workspaceRef }) {
    const userRef = getUserRef(workspaceRef, userId);
    await firestore.runTransaction(async (transaction) => {
      await getRequiredDocument(transaction, userRef);
      transaction.update(userRef, encodeWithUpdatedAt({ status: 'active' }));
    });
  },
};
