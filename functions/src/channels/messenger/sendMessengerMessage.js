import { getAttachmentKind } from '@dostika/domain/attachments';
import { isWithinStandardWindow } from '@dostika/domain/channelPolicies';

import { createSignedAttachmentUrl } from '../../attachments/attachmentUrls.js';
import { getChannelAccessToken } from '../getChannelAccessToken.js';

function createContentFields(context, { body, attachments: [attachment] }) {
  if (!attachment) {
    return { text: body };
  }
  const type = getAttachmentKind(attachment).replace('document', 'file');
  return { attachment: { type, payload: { url: createSignedAttachmentUrl(context, attachment.id) } } };
}

// Meta restricts an account that uses the tag without need, or on an automatic message.
function createWindowFields({ lastInboundAt }, message, now) {
  return message.automaticKind || isWithinStandardWindow(lastInboundAt, now)
    ? { messaging_type: 'RESPONSE' }
    : { messaging_type: 'MESSAGE_TAG', tag: 'HUMAN_AGENT' };
}

/** Calls the Send API and returns `{ externalId, recipientId }`. An Instagram account sends through its linked Page. */
export async function postSendRequest(context, channel, body) {
  const response = await context.gateways.graphApi.sendRequest({
    method: 'POST',
    pathSegments: [channel.pageId ?? channel.externalAccountId, 'messages'],
    accessToken: await getChannelAccessToken(context, channel.id),
    body,
    requiredField: 'message_id',
  });
  return { externalId: response.message_id, recipientId: response.recipient_id };
}

export function sendMessengerMessage(context, { channel, conversation, message }) {
  return postSendRequest(context, channel, {
    recipient: { id: conversation.recipientAddress },
    ...createWindowFields(conversation, message, context.getNow()),
    // Facebook returns `metadata` in the echo, which can arrive before this response does.
    message: { ...createContentFields(context, message), ...(channel.type === 'facebook' && { metadata: message.id }) },
  });
}
