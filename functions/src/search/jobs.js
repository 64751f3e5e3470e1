export { indexMessage as messageChanged, indexMessage as messageStored } from './indexMessage.js';
