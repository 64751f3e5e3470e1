import { ARTICLE_FIELD_SCHEMAS, MAX_ARTICLE_COUNT } from '@dostika/domain/articles';
import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { commitWithRetry } from '../database/commitWithRetry.js';
import { OperationError } from '../operations/OperationError.js';
import { getArticlesRef, saveArticle } from './articleWrites.js';

/** `articleId` is the idempotency key. An article is internal unless `isPublic` is set. */
export const createArticle = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({
    ...ARTICLE_FIELD_SCHEMAS,
    articleId: documentIdSchema,
    isPublic: z._default(z.boolean(), false),
  }),

  async handleRequest({ articleId, ...fields }, context) {
    const articlesRef = getArticlesRef(context.workspaceRef);

    await commitWithRetry(context.firestore, async (batch) => {
      const [snapshot, total] = await Promise.all([articlesRef.doc(articleId).get(), articlesRef.count().get()]);
      if (!snapshot.exists && total.data().count >= MAX_ARTICLE_COUNT) {
        throw new OperationError('too-many-articles', `The workspace has reached ${MAX_ARTICLE_COUNT} articles`, {
          limit: MAX_ARTICLE_COUNT,
        });
      }
      saveArticle(context, batch, snapshot, fields);
    });
  },
};
