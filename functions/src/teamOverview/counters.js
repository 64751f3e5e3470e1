import { randomInt } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { DAY_MS, SLOT_MS } from './periods.js';

// Firestore limits the write rate of one document, so each UTC day has several.
const SHARD_COUNT = 10;
const RETENTION_MS = 90 * DAY_MS;

function getUtcDayStart(time) {
  return time - (time % DAY_MS);
}

/**
 * Adds `amountsByName` to the counters of the slot that holds `at`. `writer` is the batch or transaction of the counted
 * change, so the counters change exactly when that change commits.
 */
export function incrementCounters(writer, workspaceRef, at, amountsByName) {
  const dayStart = getUtcDayStart(at);
  const increments = Object.entries(amountsByName).map(([name, amount]) => [name, FieldValue.increment(amount)]);
  writer.set(
    workspaceRef.collection('statistics').doc(`${randomInt(SHARD_COUNT)}-${dayStart / DAY_MS}`),
    {
      start: new Date(dayStart),
      expiresAt: new Date(dayStart + RETENTION_MS),
      slots: { [Math.floor((at - dayStart) / SLOT_MS)]: Object.fromEntries(increments) },
    },
    { merge: true },
  );
}

function listShardCounters(snapshot) {
  const { start, slots } = snapshot.data();
  return Object.entries(slots).flatMap(([slotIndex, amountsByName]) => {
    const at = start.toMillis() + Number(slotIndex) * SLOT_MS;
    return Object.entries(amountsByName).map(([name, amount]) => ({ at, name, amount }));
  });
}

export function filterCounters(counters, { start, end }) {
  return counters.filter(({ at }) => at >= start && at < end);
}

/** Returns `{ at, name, amount }` for each counter from `period.start` until `period.end`. */
export async function listCounters(workspaceRef, period) {
  const { docs } = await workspaceRef
    .collection('statistics')
    .where('start', '>=', new Date(getUtcDayStart(period.start)))
    .where('start', '<', new Date(period.end))
    .get();
  return filterCounters(docs.flatMap(listShardCounters), period);
}
