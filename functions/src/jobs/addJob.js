import { encodeFields } from '@dostika/domain/documentCodec';

// Longer than a function's timeout, so that the schedule does not run a job that its trigger is still running.
export const JOB_LEASE_MS = 150000;

/**
 * Adds a job to `writer`, a batch or transaction, so that it commits together with the change that it reports.
 * `type` names that change, and every area with a handler of that name receives `payload`.
 */
export function addJob(writer, { firestore, workspaceRef, getNow }, type, payload) {
  const job = {
    type,
    workspaceId: workspaceRef.id,
    payload,
    attemptCount: 0,
    completedAreas: [],
    nextAttemptAt: getNow() + JOB_LEASE_MS,
  };
  writer.create(firestore.collection('jobs').doc(), encodeFields(job));
}
