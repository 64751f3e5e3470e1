import { getAiRun, listAutoReplyKinds } from '@dostika/domain/autoReplyRules';
import { encodeFields } from '@dostika/domain/documentCodec';
import { createMessage } from '@dostika/domain/messages';
import { getLocalTime } from '@dostika/domain/workingHours';

import { resolveEmailFields } from '../channels/email/resolveEmailFields.js';
import { commitWithRetry, updateIfUnchanged } from '../database/commitWithRetry.js';
import { decodeSnapshot } from '../database/documents.js';
import { addJob } from '../jobs/addJob.js';
import { createClaimFields } from '../outbound/messageClaims.js';
import { getConversationRef, getExternalMessageRef } from '../database/references.js';
import { addRateLimitUse } from '../security/rateLimits.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const DAILY_EMAIL_LIMITS_BY_KIND = { away: 1, greeting: 1, ai: 5 };

// An unmarked autoresponder can answer in a new thread each time, which only a limit per sender stops.
function addSenderUse(context, batch, { channel, conversation, kind, date }) {
  const keyParts = ['autoReply', channel.id, conversation.recipientAddress, kind, date];
  return addRateLimitUse(context, batch, keyParts, { limit: DAILY_EMAIL_LIMITS_BY_KIND[kind], windowMs: DAY_MS });
}

function getConversationUpdate(conversation, { kind, date, now }) {
  const aiRun = getAiRun(conversation);
  return {
    lastAutoReplyAt: now,
    ...(kind === 'away' && { lastAwayDate: date }),
    ...(kind === 'ai' && { aiRun: { ...aiRun, replyCount: aiRun.replyCount + 1 } }),
  };
}

/**
 * Creates the reply at `replyRef` when the rules still allow its `kind`, since a person or another job can act while
 * the text is prepared. Returns the claim for `deliverClaimedMessage`, or null.
 */
export function claimAutoReply(context, inbound, { replyRef, kind, body }) {
  const { firestore, workspaceRef, getNow } = context;
  const { channel } = inbound;
  const ids = { conversationId: inbound.conversation.id, messageId: replyRef.id };

  return commitWithRetry(firestore, async (batch) => {
    const [snapshot, replySnapshot] = await firestore.getAll(
      getConversationRef(workspaceRef, ids.conversationId),
      replyRef,
    );
    const conversation = decodeSnapshot(snapshot);
    const now = getNow();
    const { date } = getLocalTime(channel.timeZone, now);
    if (replySnapshot.exists || !listAutoReplyKinds({ ...inbound, conversation }, now).includes(kind)) {
      return null;
    }
    if (channel.type === 'email' && !(await addSenderUse(context, batch, { channel, conversation, kind, date }))) {
      return null;
    }

    const message = createMessage({
      ...(await resolveEmailFields(context, conversation)),
      ...createClaimFields(1, now),
      conversationId: conversation.id,
      direction: 'out',
      automaticKind: kind,
      body,
      at: Math.max(now, inbound.message.at + 1),
    });
    batch.create(replyRef, encodeFields(message));
    batch.set(getExternalMessageRef(workspaceRef, channel.id, replyRef.id), ids);
    updateIfUnchanged(batch, snapshot, encodeFields(getConversationUpdate(conversation, { kind, date, now })));
    addJob(batch, context, 'messageStored', { ...ids, direction: 'out' });
    return { channel, conversation, message: { ...message, id: replyRef.id } };
  });
}

/** Claims a reply again after the provider temporarily refused it. Returns null for a reply in any other state. */
export function reclaimAutoReply({ firestore, getNow }, { channel, conversation }, replyRef) {
  return commitWithRetry(firestore, async (batch) => {
    const snapshot = await replyRef.get();
    const message = decodeSnapshot(snapshot);
    const isOutdated =
      !conversation.isAwaitingReply || (message.automaticKind === 'ai' && conversation.status !== 'unassigned');
    if (message.failureReason !== 'provider-unavailable' || isOutdated) {
      return null;
    }
    const update = createClaimFields(message.attemptCount + 1, getNow());
    updateIfUnchanged(batch, snapshot, encodeFields(update));
    return { channel, conversation, message: { ...message, ...update } };
  });
}
