import { encodeFields } from '@dostika/domain/documentCodec';

import { getDocument } from '../database/documents.js';
import { createLookupId } from '../database/references.js';
import { fetchPost } from './commentApi.js';
import { getRequiredComment, updateComment } from './commentWrites.js';

const CACHE_LIFETIME_MS = 60 * 60 * 1000;

// One request per comment on a popular post would exhaust the account's rate limit.
async function getCachedPost(context, comment) {
  const cacheRef = context.workspaceRef
    .collection('cachedPosts')
    .doc(createLookupId(comment.channelId, comment.postId));
  const entry = await getDocument(cacheRef);
  if (entry?.expiresAt > context.getNow()) {
    return entry.post;
  }
  const post = await fetchPost(context, comment);
  await cacheRef.set(encodeFields({ post, expiresAt: context.getNow() + CACHE_LIFETIME_MS }));
  return post;
}

export async function addPostContext(context, { commentId }) {
  try {
    const post = await getCachedPost(context, await getRequiredComment(context, commentId));
    await updateComment(context, commentId, () => ({ post }));
  } catch (error) {
    if (error.outcome !== 'rejected') {
      throw error;
    }
    context.logger.warn(`Meta withheld the post of comment ${commentId}: ${error.message}`);
  }
}
