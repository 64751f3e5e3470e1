import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/core';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';

import { handleAttachmentRequest } from './attachments/handleAttachmentRequest.js';
import { handlePbxEvent } from './calls/handlePbxEvent.js';
import { handleLiveChatRequest } from './channels/livechat/handleLiveChatRequest.js';
import { handleOAuthCallback } from './channelSetup/handleOAuthCallback.js';
import { createServices } from './createServices.js';
import { handleMetaWebhook } from './inbound/handleMetaWebhook.js';
import { runJob } from './jobs/runJob.js';
import { handleHelpCenterRequest } from './knowledgeBase/handleHelpCenterRequest.js';
import { dispatchOperation } from './operations/dispatchOperation.js';

/** `loadConfiguration` returns `{ settings, createGateways }`. It runs at instance start, when secrets are readable. */
export function createFunctions({ runtimeOptions, minInstances = 0, loadConfiguration }) {
  // A send, a transfer or a job can hold a whole attachment in memory.
  const fileOptions = { ...runtimeOptions, memory: '1GiB', concurrency: 8 };
  const jobOptions = { ...fileOptions, timeoutSeconds: 120 };
  let services;
  onInit(() => {
    services = createServices({ firebaseApp: initializeApp(), logger, ...loadConfiguration() });
  });

  return {
    runOperation: onCall({ ...fileOptions, minInstances }, (request) => dispatchOperation(services, request)),

    // The timeout includes the time that a phone on a slow connection takes to send 25 MB.
    serveAttachments: onRequest({ ...fileOptions, timeoutSeconds: 540 }, (request, response) =>
      handleAttachmentRequest(services, request, response),
    ),

    // Each waiting visitor holds a request open, so this function keeps the default concurrency. The timeout is
    // that of the widget's upload.
    serveLiveChat: onRequest(
      { ...runtimeOptions, memory: '1GiB', timeoutSeconds: 120, cors: false },
      (request, response) => handleLiveChatRequest(services, request, response),
    ),

    receiveMetaWebhook: onRequest({ ...runtimeOptions, minInstances, cors: false }, (request, response) =>
      handleMetaWebhook(services, request, response),
    ),

    completeChannelOAuth: onRequest({ ...runtimeOptions, cors: false }, (request, response) =>
      handleOAuthCallback(services, request, response),
    ),

    receivePbxEvent: onRequest({ ...runtimeOptions, minInstances, cors: false }, (request, response) =>
      handlePbxEvent(services, request, response),
    ),

    serveHelpCenter: onRequest({ ...runtimeOptions, cors: false }, (request, response) =>
      handleHelpCenterRequest(services, request, response),
    ),
    processJob: onDocumentCreated({ ...jobOptions, document: 'jobs/{jobId}' }, (event) =>
      runJob(services, event.params.jobId),
    ),

    runScheduledJobs: onSchedule({ ...jobOptions, schedule: 'every 1 minutes' }, async () => {
      // Only this function needs the mail parser, so the others start without it.
      const { runScheduledTasks } = await import('./jobs/runScheduledTasks.js');
      await runScheduledTasks(services);
    }),
  };
}
