import express from 'express';

import { handleAttachmentRequest } from '../../functions/src/attachments/handleAttachmentRequest.js';
import { handlePbxEvent } from '../../functions/src/calls/handlePbxEvent.js';
import { handleVisitorRequest } from '../../functions/src/channels/livechat/handleVisitorRequest.js';
import { handleOAuthCallback } from '../../functions/src/channelSetup/handleOAuthCallback.js';
import { handleMetaWebhook } from '../../functions/src/inbound/handleMetaWebhook.js';
import { handleHelpCenterRequest } from '../../functions/src/knowledgeBase/handleHelpCenterRequest.js';

// Cloud Functions provides `rawBody`.
function keepRawBody(request, response, body) {
  request.rawBody = body;
}

/** Serves the HTTP functions in this process. The services can be created later, once its URL is known. */
export function createFunctionsApp(getServices) {
  const bindHandler = (handleRequest) => (request, response) => handleRequest(getServices(), request, response);
  return express()
    .use(express.json({ limit: '32mb', verify: keepRawBody }))
    .use('/serveHelpCenter', bindHandler(handleHelpCenterRequest))
    .use('/receivePbxEvent', bindHandler(handlePbxEvent))
    .use(express.raw({ limit: '32mb', verify: keepRawBody }))
    .use('/completeChannelOAuth', bindHandler(handleOAuthCallback))
    .use('/serveAttachments', bindHandler(handleAttachmentRequest))
    .use('/serveLiveChat', bindHandler(handleVisitorRequest))
    .use('/receiveMetaWebhook', bindHandler(handleMetaWebhook));
}
