export { closeConversation } from './closeConversation.js';
export { getOpenConversationCounts } from './getOpenConversationCounts.js';
export { markConversationRead } from './markConversationRead.js';
export { takeOverConversation } from './takeOverConversation.js';
export { transferConversation } from './transferConversation.js';
