import { weakMapMemoize } from '@reduxjs/toolkit';
import moment from 'moment';

const GROUP_INTERVAL_MS = 5 * 60 * 1000;

/** Returns an outbox entry's document with its delivery state. Memoized, so that its bubble does not render again. */
export const getOutboxMessage = weakMapMemoize(({ document, status, failure }) => ({
  ...document,
  isInOutbox: true,
  deliveryStatus: status === 'pending' ? 'pending' : 'failed',
  failureReason: failure?.reason ?? null,
  failureDetails: failure?.details,
}));

function continuesGroup(previousMessage, message) {
  return (
    previousMessage.direction === message.direction &&
    previousMessage.sentById === message.sentById &&
    previousMessage.senderName === message.senderName &&
    previousMessage.type !== 'event' &&
    message.at - previousMessage.at < GROUP_INTERVAL_MS
  );
}

/** Returns the rows of a thread, oldest first, from its stored messages (newest first) and its outbox entries. */
export function buildThreadRows(storedMessages, outboxEntries) {
  const unsentIds = outboxEntries.map(({ id }) => id);
  const sentMessages = storedMessages.filter(({ id }) => !unsentIds.includes(id)).reverse();
  const messages = sentMessages.concat(outboxEntries.map((entry) => getOutboxMessage(entry)));
  let endOfDay = -Infinity;

  return messages.map((message, index) => {
    const isFirstOfDay = message.at > endOfDay;
    if (isFirstOfDay) {
      endOfDay = moment(message.at).endOf('day').valueOf();
    }
    return { message, isFirstOfDay, isFirstInGroup: isFirstOfDay || !continuesGroup(messages[index - 1], message) };
  });
}
