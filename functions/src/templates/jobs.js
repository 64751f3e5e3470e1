export { notifyOfReview as templateReviewed } from './notifyOfReview.js';
export { syncOutdatedTemplates as templatesOutdated } from './syncTemplates.js';
