import { CHANNEL_TYPES } from '@dostika/domain/channelPolicies';
import { normalizeSearchText } from '@dostika/domain/searchText';

import { CLOSE_PREFIX, MESSAGE_PREFIX } from './conversationCounters.js';

function sumAmounts(counters, namePrefix) {
  return counters.filter(({ name }) => name.startsWith(namePrefix)).reduce((sum, { amount }) => sum + amount, 0);
}

/** `firstResponseMs` is the mean, or null without a response. */
export function summarizeCounters(counters) {
  const responseCount = sumAmounts(counters, 'responseCount');
  return {
    messageCount: sumAmounts(counters, MESSAGE_PREFIX),
    messageCountsByChannel: Object.fromEntries(
      CHANNEL_TYPES.map((channelType) => [channelType, sumAmounts(counters, MESSAGE_PREFIX + channelType)]),
    ),
    firstResponseMs: responseCount > 0 ? Math.round(sumAmounts(counters, 'responseMs') / responseCount) : null,
    closeCount: sumAmounts(counters, CLOSE_PREFIX),
  };
}

/** Returns `{ label, count }`, most frequent first. Tags that differ only in case or accents are one; no tag is ''. */
export function summarizeCloseTags(counters) {
  const tagsByKey = new Map();
  for (const { name, amount } of counters.filter((counter) => counter.name.startsWith(CLOSE_PREFIX))) {
    const tag = name.slice(CLOSE_PREFIX.length);
    const key = normalizeSearchText(tag) || tag;
    const { label, count } = tagsByKey.get(key) ?? { label: tag, count: 0 };
    tagsByKey.set(key, { label, count: count + amount });
  }
  return [...tagsByKey.values()].sort((first, second) => second.count - first.count);
}
