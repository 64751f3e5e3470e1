import { ARTICLE_FIELD_SCHEMAS } from '@dostika/domain/articles';
import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { commitWithRetry } from '../database/commitWithRetry.js';
import { OperationError } from '../operations/OperationError.js';
import { getArticlesRef, saveArticle } from './articleWrites.js';

export const updateArticle = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({
    articleId: documentIdSchema,
    changes: z.partial(z.strictObject(ARTICLE_FIELD_SCHEMAS)),
  }),

  async handleRequest({ articleId, changes }, context) {
    await commitWithRetry(context.firestore, async (batch) => {
      const snapshot = await getArticlesRef(context.workspaceRef).doc(articleId).get();
      if (!snapshot.exists) {
        throw new OperationError('not-found', `Article ${articleId} does not exist`);
      }
      saveArticle(context, batch, snapshot, changes);
    });
  },
};
