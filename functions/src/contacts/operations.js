export { createCompany } from './createCompany.js';
export { createContact } from './createContact.js';
export { deleteCompany } from './deleteCompany.js';
export { deleteContact } from './deleteContact.js';
export { listTimelineEntries } from './listTimelineEntries.js';
export { updateCompany } from './updateCompany.js';
export { updateContact } from './updateContact.js';
