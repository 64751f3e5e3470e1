export {
  notifyOfFailedReply as replyFailed,
  notifyOfMessage as messageStored,
  notifyOfTransfer as conversationTransferred,
} from './conversationNotifications.js';
