import { encodeFields } from '@dostika/domain/documentCodec';
import pMap from 'p-map';

import { commitWithRetry, updateIfUnchanged } from '../database/commitWithRetry.js';
import { decodeSnapshot, getDocument } from '../database/documents.js';
import { getWorkspaceRef } from '../database/references.js';
import { JOB_LEASE_MS } from './addJob.js';
import { listJobHandlers } from './jobHandlers.js';

const MAX_ATTEMPTS = 8;
const FIRST_BACKOFF_MS = 30000;
const FAILED_JOB_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;
const DUE_JOB_LIMIT = 200;
const DUE_JOB_CONCURRENCY = 8;

// After the last attempt the job stays for inspection, until the TTL policy on `expiresAt` removes it.
function getRetryFields(attemptCount, now, minimumDelayMs) {
  if (attemptCount >= MAX_ATTEMPTS) {
    return { attemptCount, nextAttemptAt: null, expiresAt: now + FAILED_JOB_RETENTION_MS };
  }
  return { attemptCount, nextAttemptAt: now + Math.max(minimumDelayMs, FIRST_BACKOFF_MS * 2 ** (attemptCount - 1)) };
}

async function attemptJob(services, { id, ...job }) {
  const { firestore, logger, getNow } = services;
  const attemptCount = job.attemptCount + 1;
  const workspaceRef = getWorkspaceRef(firestore, job.workspaceId);
  const context = { ...services, workspaceRef, jobId: id, isLastAttempt: attemptCount >= MAX_ATTEMPTS };
  const handlers = listJobHandlers(job.type).filter(([areaName]) => !job.completedAreas.includes(areaName));
  const completedAreas = [];

  await Promise.all(
    handlers.map(async ([areaName, handleJob]) => {
      try {
        await handleJob(context, job.payload);
        completedAreas.push(areaName);
      } catch (error) {
        logger.error(`Job ${id} of type ${job.type} failed in ${areaName} on attempt ${attemptCount}`, error);
      }
    }),
  );

  const jobRef = firestore.collection('jobs').doc(id);
  if (completedAreas.length === handlers.length) {
    await jobRef.delete();
    return;
  }
  await jobRef.set(
    encodeFields({
      ...job,
      ...getRetryFields(attemptCount, getNow(), 0),
      completedAreas: [...job.completedAreas, ...completedAreas],
    }),
  );
}

/** Triggers run at least once, so a handler must be idempotent. `context.jobId` is the same on every attempt. */
export async function runJob(services, jobId) {
  const job = await getDocument(services.firestore.collection('jobs').doc(jobId));
  if (job) {
    await attemptJob(services, job);
  }
}

// Returns null when an overlapping run of the schedule has taken the job. The attempt is counted before it starts, so
// that a job which crashes its instance also stops after the last one.
function claimDueJob({ firestore, getNow }, jobRef) {
  return commitWithRetry(firestore, async (batch) => {
    const snapshot = await jobRef.get();
    const job = decodeSnapshot(snapshot);
    if (!job?.nextAttemptAt || job.nextAttemptAt > getNow()) {
      return null;
    }
    updateIfUnchanged(batch, snapshot, encodeFields(getRetryFields(job.attemptCount + 1, getNow(), JOB_LEASE_MS)));
    return job;
  });
}

export async function runDueJobs(services) {
  const { firestore, getNow } = services;
  const dueJobs = await firestore
    .collection('jobs')
    .where('nextAttemptAt', '<=', new Date(getNow()))
    .limit(DUE_JOB_LIMIT)
    .get();

  async function rerunJob({ ref }) {
    const job = await claimDueJob(services, ref);
    if (job) {
      await attemptJob(services, job);
    }
  }
  await pMap(dueJobs.docs, rerunJob, { concurrency: DUE_JOB_CONCURRENCY, stopOnError: false });
}
