import { createFunctions } from '../../functions/src/createFunctions.js';
import { getBasePort, getUrls, REGION } from '../environment.js';
import { createDevConfiguration } from './createDevConfiguration.js';

export const {
  completeChannelOAuth,
  serveAttachments,
  serveHelpCenter,
  serveLiveChat,
  runOperation,
  receiveMetaWebhook,
  receivePbxEvent,
  processJob,
} = createFunctions({
  runtimeOptions: { region: REGION },
  loadConfiguration: () => createDevConfiguration(getUrls(getBasePort())),
});
