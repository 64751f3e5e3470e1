export { sendAutoReply as messageStored } from './sendAutoReply.js';
