import { listAutoReplyKinds } from '@dostika/domain/autoReplyRules';

import { getDocument } from '../database/documents.js';
import { getChannelRef, getConversationRef, getMessageRef } from '../database/references.js';
import { deliverClaimedMessage } from '../outbound/deliverClaimedMessage.js';
import { recordDeliveryStatus } from '../outbound/recordDeliveryStatus.js';
import { claimAutoReply, reclaimAutoReply } from './claimAutoReply.js';
import { generateAiReply } from './generateAiReply.js';

const BODY_SOURCES_BY_KIND = {
  away: (context, { channel }) => channel.awayMessage,
  ai: generateAiReply,
  greeting: (context, { channel }) => channel.greeting,
};

async function claimFirstAllowedReply(context, inbound, replyRef) {
  for (const kind of listAutoReplyKinds(inbound, context.getNow())) {
    const body = await BODY_SOURCES_BY_KIND[kind](context, inbound);
    const claim = body && (await claimAutoReply(context, inbound, { replyRef, kind, body }));
    if (claim) {
      return claim;
    }
  }
  return null;
}

/** The reply's id derives from the inbound message's, so concurrent and repeated jobs send at most one. */
export async function sendAutoReply(context, { conversationId, messageId, direction, hasOpenedConversation }) {
  if (direction !== 'in') {
    return;
  }
  const { workspaceRef } = context;
  const conversation = await getDocument(getConversationRef(workspaceRef, conversationId));
  const channel = await getDocument(getChannelRef(workspaceRef, conversation.channelId));
  if (!channel?.awayMessage && !channel?.aiEnabled && !channel?.greeting) {
    return;
  }

  const replyRef = getMessageRef(workspaceRef, conversationId, `auto-${messageId}`);
  const [message, storedReply] = await Promise.all([
    getDocument(getMessageRef(workspaceRef, conversationId, messageId)),
    getDocument(replyRef),
  ]);
  const inbound = { channel, conversation, message, hasOpenedConversation };
  const claim = await (storedReply ? reclaimAutoReply : claimFirstAllowedReply)(context, inbound, replyRef);
  if (!claim) {
    return;
  }
  const report = await deliverClaimedMessage(context, claim);
  await recordDeliveryStatus(context, { conversationId, messageId: replyRef.id }, report);
  if (report.isRetryable) {
    throw new Error(`The provider temporarily refused automatic reply ${replyRef.id}`);
  }
}
