export { retryMessage } from './retryMessage.js';
export { sendMessage } from './sendMessage.js';
