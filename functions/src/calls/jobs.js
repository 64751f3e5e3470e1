export { notifyOfMissedCall as callMissed } from './notifyOfMissedCall.js';
