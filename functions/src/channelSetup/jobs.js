export {
  notifyOfAccountProblem as accountRefusedSend,
  notifyOfChannelFailure as channelFailed,
} from './notifyOfChannelFailure.js';
