export { getEmailHtml } from './getEmailHtml.js';
export { startEmailConversation } from './startEmailConversation.js';
