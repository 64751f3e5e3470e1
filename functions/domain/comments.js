import moment from 'moment';

export const COMMENT_CHANNEL_TYPES = ['facebook', 'instagram'];

/** A comment that its author deleted has the further status `deleted`, which no list shows. */
export const COMMENT_STATUSES = ['new', 'flagged', 'hidden', 'done'];

export const REPLY_VISIBILITIES = ['public', 'private'];

const PRIVATE_REPLY_DAYS = 7;

/** Returns the error reason that prevents a reply, or null. Meta allows one private reply, within 7 days. */
export function getCommentReplyRefusalReason(comment, visibility, now) {
  if (comment.status === 'deleted') {
    return 'not-found';
  }
  if (visibility === 'public') {
    return comment.status === 'hidden' ? 'comment-hidden' : null;
  }
  if (comment.replies.some((reply) => reply.visibility === 'private' && reply.isConfirmed)) {
    return 'private-reply-used';
  }
  return moment(now).diff(comment.at, 'days', true) < PRIVATE_REPLY_DAYS ? null : 'private-reply-expired';
}
