import { findMatchingKeyword } from '@dostika/domain/commentFilter';

import { commitWithRetry, updateIfUnchanged } from '../database/commitWithRetry.js';
import { decodeSnapshot, encodeWithUpdatedAt, getDocument } from '../database/documents.js';
import { createLookupId, getChannelRef } from '../database/references.js';
import { addJob } from '../jobs/addJob.js';
import { getCommentRef } from './commentWrites.js';

// A comment that the filter hides stays flagged until Meta confirms, so that a failure is noticed.
function applyFilter({ keywords, action }, body) {
  const matchedKeyword = findMatchingKeyword(body, keywords);
  const isMatch = matchedKeyword !== null;
  return { matchedKeyword, status: isMatch ? 'flagged' : 'new', isAwaitingHide: isMatch && action === 'hide' };
}

// `comment` is null when the event is the first about it. Returns null when nothing changes.
function getCommentUpdate(comment, { verb, content }, commentFilter) {
  if (comment?.status === 'deleted') {
    return null;
  }
  switch (verb) {
    case 'remove':
      return { status: 'deleted', body: '', mediaUrl: null, isAwaitingHide: false };
    case 'hide':
      return { status: 'hidden', isAwaitingHide: false };
    case 'unhide':
      return !comment || comment.status === 'hidden' ? { status: 'new' } : null;
    case 'edited':
      if (comment?.body === content.body) {
        return null;
      }
      return { ...content, ...(comment?.status !== 'hidden' && applyFilter(commentFilter, content.body)) };
    default:
      return comment ? null : applyFilter(commentFilter, content.body);
  }
}

/** Applies a `comment` event once, and returns the comment's id. */
export async function storeComment(context, event) {
  const { firestore, workspaceRef, channelId } = context;
  const { channelType, externalId, at, content } = event;
  const { commentFilter } = await getDocument(getChannelRef(workspaceRef, channelId));
  const commentRef = getCommentRef(workspaceRef, createLookupId(channelId, externalId));

  await commitWithRetry(firestore, async (batch) => {
    const snapshot = await commentRef.get();
    const update = getCommentUpdate(decodeSnapshot(snapshot), event, commentFilter);
    if (!update) {
      return;
    }
    if (snapshot.exists) {
      updateIfUnchanged(batch, snapshot, encodeWithUpdatedAt(update));
    } else {
      const defaults = { post: null, replies: [], matchedKeyword: null, isAwaitingHide: false };
      const comment = { ...defaults, channelId, channelType, externalId, at, ...content, ...update };
      batch.create(commentRef, encodeWithUpdatedAt(comment));
    }
    if (update.isAwaitingHide) {
      addJob(batch, context, 'commentFiltered', { commentId: commentRef.id });
    }
    if (!snapshot.exists && content.postId) {
      addJob(batch, context, 'commentStored', { commentId: commentRef.id });
    }
  });
  return commentRef.id;
}
