import { truncateText } from '@dostika/domain/truncateText';
import * as z from 'zod/mini';

import { externalIdSchema, optionalIdSchema, optionalTextSchema, parseEventTime } from '../webhookParsing.js';

const INSTAGRAM_COMMENT_FIELDS = ['comments', 'live_comments'];
// Facebook's own limit.
const MAX_COMMENT_LENGTH = 8000;

const verbSchema = z._default(z.enum(['add', 'edited', 'remove', 'hide', 'unhide']), 'add');

/** Returns a `comment` event, or none for the posts, reactions and settings that arrive in the same list. */
export function parseCommentChange({ field, value }, { entryTime, now }) {
  if (!INSTAGRAM_COMMENT_FIELDS.includes(field) && !(field === 'feed' && value.item === 'comment')) {
    return [];
  }
  const content = {
    postId: optionalIdSchema.parse(value.post_id ?? value.media?.id),
    authorId: optionalIdSchema.parse(value.from?.id ?? value.sender_id),
    authorName: optionalTextSchema.parse(value.from?.name ?? value.from?.username ?? value.sender_name) ?? '',
    body: truncateText(optionalTextSchema.parse(value.message ?? value.text) ?? '', MAX_COMMENT_LENGTH),
    mediaUrl: optionalTextSchema.parse(value.photo ?? value.video),
  };
  return [
    {
      kind: 'comment',
      verb: verbSchema.parse(value.verb),
      externalId: externalIdSchema.parse(value.comment_id ?? value.id),
      at: parseEventTime(value.created_time ?? entryTime, now),
      content,
    },
  ];
}
