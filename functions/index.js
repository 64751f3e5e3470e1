import { createFunctions } from './src/createFunctions.js';
import { loadConfiguration, RUNTIME_OPTIONS, WARM_INSTANCE_COUNT } from './src/productionConfiguration.js';

export const {
  completeChannelOAuth,
  serveAttachments,
  serveHelpCenter,
  serveLiveChat,
  runOperation,
  receiveMetaWebhook,
  receivePbxEvent,
  processJob,
  runScheduledJobs,
} = createFunctions({
  runtimeOptions: RUNTIME_OPTIONS,
  minInstances: WARM_INSTANCE_COUNT,
  loadConfiguration,
});
