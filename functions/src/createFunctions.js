import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/core';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';

import { handlePbxEvent } from './calls/handlePbxEvent.js';
import { createServices } from './createServices.js';
import { handleMetaWebhook } from './inbound/handleMetaWebhook.js';
import { runJob } from './jobs/runJob.js';
import { runScheduledTasks } from './jobs/runScheduledTasks.js';
import { dispatchOperation } from './operations/dispatchOperation.js';

/** `loadConfiguration` returns `{ settings, createGateways }`. It runs at instance start, when secrets are readable. */
export function createFunctions({ runtimeOptions, loadConfiguration }) {
  // A job can hold a whole attachment in memory.
  const jobOptions = { ...runtimeOptions, memory: '1GiB', concurrency: 8, timeoutSeconds: 120 };
  let services;
  onInit(() => {
    services = createServices({ firebaseApp: initializeApp(), logger, ...loadConfiguration() });
  });

  return {
    runOperation: onCall(runtimeOptions, (request) => dispatchOperation(services, request)),

    receiveMetaWebhook: onRequest({ ...runtimeOptions, cors: false }, (request, response) =>
      handleMetaWebhook(services, request, response),
    ),

    receivePbxEvent: onRequest({ ...runtimeOptions, cors: false }, (request, response) =>
      handlePbxEvent(services, request, response),
    ),

    processJob: onDocumentCreated({ ...jobOptions, document: 'jobs/{jobId}' }, (event) =>
      runJob(services, event.params.jobId),
    ),

    runScheduledJobs: onSchedule({ ...jobOptions, schedule: 'every 1 minutes' }, () => runScheduledTasks(services)),
  };
}
