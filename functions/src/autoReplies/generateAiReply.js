import { getAiRun } from '@dostika/domain/autoReplyRules';
import { getChannelPolicy } from '@dostika/domain/channelPolicies';
import { encodeFields } from '@dostika/domain/documentCodec';
import { findMessageViolation } from '@dostika/domain/messageLimits';

import { addAssignmentEvent } from '../conversations/internalMessages.js';
import { commitWithRetry, updateIfUnchanged } from '../database/commitWithRetry.js';
import { decodeSnapshot } from '../database/documents.js';
import { getConversationRef } from '../database/references.js';
import { buildAiPrompt, HANDOFF_MARKER } from './buildAiPrompt.js';
import { loadPromptSources } from './loadPromptSources.js';

// The AI then stays silent until a person has replied or closed the conversation.
function recordHandoff({ firestore, workspaceRef, getNow }, conversationId) {
  return commitWithRetry(firestore, async (batch) => {
    const snapshot = await getConversationRef(workspaceRef, conversationId).get();
    const aiRun = getAiRun(decodeSnapshot(snapshot));
    if (!aiRun.isHandedOff) {
      updateIfUnchanged(batch, snapshot, encodeFields({ aiRun: { ...aiRun, isHandedOff: true } }));
      addAssignmentEvent(batch, snapshot.ref, { eventName: 'aiHandedOff', actorId: null, at: getNow() });
    }
  });
}

/** Returns the AI's answer, or null when the conversation is left to a person. */
export async function generateAiReply(context, { channel, conversation }) {
  const { gateways, logger } = context;
  if (!gateways.ai) {
    return null;
  }
  const { messages, articles } = await loadPromptSources(context, conversation.id);
  const body = await gateways.ai.completeChat(buildAiPrompt({ channel, messages, articles })).catch((error) => {
    logger.warn(`The AI reply in conversation ${conversation.id} failed: ${error.message}`);
    return HANDOFF_MARKER;
  });

  if (
    body.includes(HANDOFF_MARKER) ||
    findMessageViolation(getChannelPolicy(channel.type), { body, attachments: [] })
  ) {
    await recordHandoff(context, conversation.id);
    return null;
  }
  return body;
}
