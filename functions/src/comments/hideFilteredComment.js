import { postHiddenState } from './commentApi.js';
import { getRequiredComment, updateComment } from './commentWrites.js';

/** A comment that Meta refuses to hide stays flagged. */
export async function hideFilteredComment(context, { commentId }) {
  const comment = await getRequiredComment(context, commentId);
  if (!comment.isAwaitingHide) {
    return;
  }
  try {
    await postHiddenState(context, comment, true);
    await updateComment(context, commentId, () => ({ status: 'hidden', isAwaitingHide: false }));
  } catch (error) {
    if (error.outcome !== 'rejected') {
      throw error;
    }
    context.logger.warn(`Meta refused to hide comment ${commentId}: ${error.message}`);
  }
}
