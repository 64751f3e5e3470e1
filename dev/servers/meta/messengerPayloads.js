import { randomUUID } from 'node:crypto';

export function createMessengerId() {
  return `m_${randomUUID()}`;
}

/** `entryFields` holds `messaging`, `standby` or `changes`. */
export function createMessengerWebhook(channel, entryFields) {
  return {
    object: channel.type === 'instagram' ? 'instagram' : 'page',
    entry: [{ id: channel.externalAccountId, ...entryFields }],
  };
}

/** Pass `body` for a text, `message` for further message fields, or `event` for any other kind of item. */
export function createMessagingItem(
  channel,
  { senderId, body, message, id = createMessengerId(), at = Date.now(), event },
) {
  const parties = [{ id: senderId }, { id: channel.externalAccountId }];
  const [sender, recipient] = message?.is_echo ? parties.reverse() : parties;
  return { sender, recipient, timestamp: at, ...(event ?? { message: { mid: id, text: body, ...message } }) };
}

export function createCommentWebhook(channel, comment) {
  const {
    id = randomUUID(),
    postId = 'sample-post',
    authorId = '7001',
    name,
    body,
    verb = 'add',
    at = Date.now(),
  } = comment;
  const time = Math.floor(at / 1000);
  const change =
    channel.type === 'instagram'
      ? { field: 'comments', value: { id, text: body, from: { id: authorId, username: name }, media: { id: postId } } }
      : {
          field: 'feed',
          value: {
            item: 'comment',
            verb,
            comment_id: id,
            post_id: postId,
            from: { id: authorId, name },
            message: body,
            created_time: time,
          },
        };
  return createMessengerWebhook(channel, { time, changes: [change] });
}
