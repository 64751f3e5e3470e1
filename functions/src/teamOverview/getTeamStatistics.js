import * as z from 'zod/mini';

import { getOutcomeCodesRef } from '../calls/outcomeCodes.js';
import { getDocument } from '../database/documents.js';
import { filterCounters, listCounters } from './counters.js';
import { listIntervals } from './periods.js';
import { summarizeCloseTags, summarizeCounters } from './summarizeCounters.js';

// Phones write calls directly, so calls have no counters. Firestore counts their index entries.
async function countCalls(workspaceRef, field, value, { start, end }) {
  const snapshot = await workspaceRef
    .collection('calls')
    .where(field, '==', value)
    .where('startedAt', '>=', new Date(start))
    .where('startedAt', '<', new Date(end))
    .count()
    .get();
  return snapshot.data().count;
}

async function countCallOutcomes(workspaceRef, period) {
  const { docs } = await getOutcomeCodesRef(workspaceRef).get();
  const outcomes = await Promise.all(
    docs.map(async (code) => ({
      label: code.get('label'),
      count: await countCalls(workspaceRef, 'outcomeCodeId', code.id, period),
    })),
  );
  return outcomes.filter(({ count }) => count > 0).sort((first, second) => second.count - first.count);
}

/** The figures of the last `dayCount` days, including today, in the workspace's time zone. */
export const getTeamStatistics = {
  minimumRole: 'supervisor',
  inputSchema: z.strictObject({ dayCount: z.literal([1, 7, 30]) }),

  async handleRequest({ dayCount }, { workspaceRef, getNow }) {
    const { timeZone } = await getDocument(workspaceRef);
    const intervals = listIntervals(timeZone, dayCount, getNow());
    const period = { start: intervals[0].start, end: intervals.at(-1).end };
    const [counters, callOutcomes, missedCallCounts] = await Promise.all([
      listCounters(workspaceRef, period),
      countCallOutcomes(workspaceRef, period),
      Promise.all(intervals.map((interval) => countCalls(workspaceRef, 'status', 'missed', interval))),
    ]);

    return {
      timeZone,
      totals: { ...summarizeCounters(counters), missedCallCount: missedCallCounts.reduce((sum, count) => sum + count) },
      intervals: intervals.map((interval, index) => ({
        localTime: `${interval.date}T${interval.time}`,
        ...summarizeCounters(filterCounters(counters, interval)),
        missedCallCount: missedCallCounts[index],
      })),
      callOutcomes,
      closeTags: summarizeCloseTags(counters),
    };
  },
};
