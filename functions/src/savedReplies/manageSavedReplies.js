import { MAX_SAVED_REPLY_COUNT, savedReplySchema } from '@dostika/domain/savedReplies';
import { documentIdSchema } from '@dostika/domain/schemas';
import { normalizeSearchText } from '@dostika/domain/searchText';
import * as z from 'zod/mini';

import { encodeWithUpdatedAt } from '../database/documents.js';
import { OperationError } from '../operations/OperationError.js';

/** Creates or replaces a reply. The phone generates `replyId`, so a repeated request adds no duplicate. */
export const saveSavedReply = {
  minimumRole: 'supervisor',
  inputSchema: z.strictObject({ replyId: documentIdSchema, ...savedReplySchema.shape }),

  async handleRequest({ replyId, shortcut, body }, { firestore, workspaceRef }) {
    const repliesRef = workspaceRef.collection('savedReplies');

    await firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(repliesRef.select('shortcut'));
      const otherShortcuts = docs
        .filter(({ id }) => id !== replyId)
        .map((snapshot) => normalizeSearchText(snapshot.get('shortcut')));
      if (otherShortcuts.length >= MAX_SAVED_REPLY_COUNT) {
        throw new OperationError('too-many-saved-replies', `The workspace has ${docs.length} saved replies`, {
          limit: MAX_SAVED_REPLY_COUNT,
        });
      }
      if (otherShortcuts.includes(normalizeSearchText(shortcut))) {
        throw new OperationError('shortcut-in-use', `Another saved reply has shortcut ${shortcut}`);
      }
      transaction.set(repliesRef.doc(replyId), encodeWithUpdatedAt({ shortcut, body }));
    });
  },
};

export const deleteSavedReply = {
  minimumRole: 'supervisor',
  inputSchema: z.strictObject({ replyId: documentIdSchema }),

  async handleRequest({ replyId }, { workspaceRef }) {
    await workspaceRef.collection('savedReplies').doc(replyId).delete();
  },
};
