export {
  notifyOfMessage as messageStored,
  notifyOfTransfer as conversationTransferred,
} from './conversationNotifications.js';
