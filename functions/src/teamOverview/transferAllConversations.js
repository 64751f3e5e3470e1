import { documentIdSchema } from '@dostika/domain/schemas';

import { queryOpenConversations } from '../conversations/openConversations.js';
import { addTransfer, createTransferSchema } from '../conversations/transferConversation.js';
import { decodeSnapshot } from '../database/documents.js';

const PAGE_SIZE = 20;

/** Transfers one page of the open conversations of `fromUserId`. The caller repeats the request while `hasMore`. */
export const transferAllConversations = {
  minimumRole: 'supervisor',
  inputSchema: createTransferSchema({ fromUserId: documentIdSchema }),

  async handleRequest({ fromUserId, ...target }, context) {
    const { docs } = await queryOpenConversations(context.workspaceRef, fromUserId).limit(PAGE_SIZE).get();

    // One at a time, because a team's next assignee depends on the previous transfer.
    for (const { ref } of docs) {
      await context.firestore.runTransaction(async (transaction) => {
        const conversation = decodeSnapshot(await transaction.get(ref));
        if (conversation.status === 'assigned' && conversation.assigneeId === fromUserId) {
          await addTransfer(transaction, context, conversation, target);
        }
      });
    }
    return { hasMore: docs.length === PAGE_SIZE };
  },
};
