export { notifyOfMentions as messageStored } from './notifyOfMentions.js';
