export { deleteAttachments as attachmentsRemoved } from './deleteAttachments.js';
export { downloadAttachments as attachmentsAwaited } from './downloadAttachments.js';
