import { commitWithRetry, updateIfUnchanged } from '../database/commitWithRetry.js';
import { decodeRequiredSnapshot, encodeWithUpdatedAt } from '../database/documents.js';

export function getCommentRef(workspaceRef, commentId) {
  return workspaceRef.collection('comments').doc(commentId);
}

export async function getRequiredComment({ workspaceRef }, commentId) {
  return decodeRequiredSnapshot(await getCommentRef(workspaceRef, commentId).get());
}

/** Atomically applies the fields that `getUpdate(comment)` returns, unless the comment is deleted. Returns them. */
export function updateComment({ firestore, workspaceRef }, commentId, getUpdate) {
  return commitWithRetry(firestore, async (batch) => {
    const snapshot = await getCommentRef(workspaceRef, commentId).get();
    const comment = decodeRequiredSnapshot(snapshot);
    const update = comment.status === 'deleted' ? null : getUpdate(comment);
    if (update) {
      updateIfUnchanged(batch, snapshot, encodeWithUpdatedAt(update));
    }
    return update;
  });
}
