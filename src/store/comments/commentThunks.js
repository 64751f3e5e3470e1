import { runOperation } from '../operations/runOperation';

export function moderateComment(commentId, status) {
  return runOperation('moderateComment', { commentId, status });
}

/** `input` is `{ commentId, replyId, visibility, body }`. */
export function replyToComment(input) {
  return runOperation('replyToComment', input);
}
