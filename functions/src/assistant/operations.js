export { suggestReply } from './suggestReply.js';
export { translateDraft, translateMessage } from './translations.js';
