export { moderateComment } from './moderateComment.js';
export { replyToComment } from './replyToComment.js';
