export { createAttachmentLink } from './createAttachmentLink.js';
export { retryAttachmentDownload } from './retryAttachmentDownload.js';
