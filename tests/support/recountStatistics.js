import { CHANNEL_TYPES } from '@dostika/domain/channelPolicies';

function isCloseEvent({ details }) {
  return details?.eventName === 'closed';
}

function listFirstResponses(messages) {
  const responses = [];
  let isClosed = true;
  let openedAt = null;
  for (const message of messages) {
    if (isCloseEvent(message)) {
      isClosed = true;
      openedAt = null;
    } else if (message.direction === 'in' && isClosed) {
      isClosed = false;
      openedAt = message.at;
    } else if (message.direction === 'out' && !message.automaticKind && openedAt !== null) {
      responses.push({ at: message.at, durationMs: message.at - openedAt });
      openedAt = null;
    }
  }
  return responses;
}

function countLabels(labels) {
  return new Set(
    [...new Set(labels)].map((label) => ({ label, count: labels.filter((other) => other === label).length })),
  );
}

/** Computes the team overview's figures since `start` from the message and call documents, without the counters. */
export async function recountStatistics({ listDocuments, listMessages }, start) {
  const threads = await Promise.all(
    (await listDocuments('conversations')).map(async ({ id, channelType }) =>
      (await listMessages(id)).map((message) => ({ ...message, channelType })),
    ),
  );
  const messages = threads.flat().filter(({ at }) => at >= start);
  const inboundChannelTypes = messages
    .filter(({ direction }) => direction === 'in')
    .map(({ channelType }) => channelType);
  const responses = threads.flatMap(listFirstResponses).filter(({ at }) => at >= start);
  const closeTags = messages.filter(isCloseEvent).map(({ details }) => details.closeTag ?? '');
  const calls = (await listDocuments('calls')).filter(({ startedAt }) => startedAt >= start);
  const labelsByCodeId = new Map((await listDocuments('outcomeCodes')).map(({ id, label }) => [id, label]));

  return {
    totals: {
      messageCount: inboundChannelTypes.length,
      messageCountsByChannel: Object.fromEntries(
        CHANNEL_TYPES.map((type) => [type, inboundChannelTypes.filter((other) => other === type).length]),
      ),
      firstResponseMs: Math.round(responses.reduce((sum, { durationMs }) => sum + durationMs, 0) / responses.length),
      closeCount: closeTags.length,
      missedCallCount: calls.filter(({ status }) => status === 'missed').length,
    },
    closeTags: countLabels(closeTags),
    callOutcomes: countLabels(calls.map(({ outcomeCodeId }) => labelsByCodeId.get(outcomeCodeId)).filter(Boolean)),
  };
}
