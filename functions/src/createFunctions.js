import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/core';
import { onCall, onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';

import { createServices } from './createServices.js';
import { handleMetaWebhook } from './inbound/handleMetaWebhook.js';
import { runScheduledTasks } from './jobs/runScheduledTasks.js';
import { dispatchOperation } from './operations/dispatchOperation.js';

/** `loadConfiguration` returns `{ settings, gateways }`. It runs at instance start, when secrets are readable. */
export function createFunctions({ runtimeOptions, loadConfiguration }) {
  let services;
  onInit(() => {
    services = createServices({ firebaseApp: initializeApp(), logger, ...loadConfiguration() });
  });

  return {
    runOperation: onCall(runtimeOptions, (request) => dispatchOperation(services, request)),

    receiveMetaWebhook: onRequest({ ...runtimeOptions, cors: false }, (request, response) =>
      handleMetaWebhook(services, request, response),
    ),

    runScheduledJobs: onSchedule({ ...runtimeOptions, schedule: 'every 1 minutes' }, () => runScheduledTasks(services)),
  };
}
