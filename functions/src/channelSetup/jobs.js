export { notifyOfChannelFailure as channelFailed } from './notifyOfChannelFailure.js';
