import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { commitWithRetry } from '../database/commitWithRetry.js';
import { deleteIndexedRecord } from '../search/indexedRecords.js';
import { getArticlesRef } from './articleWrites.js';

export const deleteArticle = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ articleId: documentIdSchema }),

  async handleRequest({ articleId }, context) {
    await commitWithRetry(context.firestore, async (batch) => {
      const snapshot = await getArticlesRef(context.workspaceRef).doc(articleId).get();
      if (snapshot.exists) {
        deleteIndexedRecord(context, batch, snapshot);
      }
    });
  },
};
