import { setTimeout as sleep } from 'node:timers/promises';

import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_ATTEMPTS = 25;
const BASE_DELAY_MS = 10;
const MAX_DELAY_MS = 1000;
const CONFLICT_CODES = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ABORTED];

/** Adds an update that fails the commit when the document has changed since `snapshot` was read. */
export function updateIfUnchanged(batch, snapshot, encodedFields) {
  batch.update(snapshot.ref, encodedFields, { lastUpdateTime: snapshot.updateTime });
}

/** Like `updateIfUnchanged`, and creates the document when `snapshot` found none. */
export function upsertIfUnchanged(batch, snapshot, encodedFields) {
  if (snapshot.exists) {
    updateIfUnchanged(batch, snapshot, encodedFields);
  } else {
    batch.create(snapshot.ref, encodedFields);
  }
}

/** Adds a deletion that fails the commit when the document has changed since `snapshot` was read. */
export function deleteIfUnchanged(batch, snapshot) {
  batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
}

/**
 * Optimistic concurrency: `prepareBatch(batch)` reads without locks and guards its writes with `batch.create` or
 * `updateIfUnchanged`. It runs again after a conflict. Returns its result once the batch has committed.
 * Under contention this is several times faster than `runTransaction`, whose read locks block each other.
 */
export async function commitWithRetry(firestore, prepareBatch) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const batch = firestore.batch();
    const result = await prepareBatch(batch);
    try {
      await batch.commit();
      return result;
    } catch (error) {
      if (!CONFLICT_CODES.includes(error.code) || attemptCount === MAX_ATTEMPTS) {
        throw error;
      }
      await sleep(Math.random() * Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** attemptCount));
    }
  }
}
