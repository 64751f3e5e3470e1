import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { commitWithRetry } from '../database/commitWithRetry.js';
import { getContactRef } from '../database/references.js';
import { removeContact } from './contactWrites.js';
import { unlinkContact } from './linkedRecords.js';

export const deleteContact = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ contactId: documentIdSchema }),

  async handleRequest({ contactId }, context) {
    await commitWithRetry(context.firestore, async (batch) => {
      const snapshot = await getContactRef(context.workspaceRef, contactId).get();
      // A retry after a lost response finds the contact already deleted.
      if (snapshot.exists) {
        await removeContact(context, batch, snapshot);
      }
    });
    // The `contactDeleted` job completes this when the request is interrupted.
    await unlinkContact(context, { contactId });
  },
};
