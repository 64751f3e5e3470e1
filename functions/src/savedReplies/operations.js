export { deleteSavedReply, saveSavedReply } from './manageSavedReplies.js';
