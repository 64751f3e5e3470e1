export { deleteTemplate } from './deleteTemplate.js';
export { discardTemplateChanges } from './discardTemplateChanges.js';
export { saveTemplateDraft } from './saveTemplateDraft.js';
export { submitTemplate } from './submitTemplate.js';
export { syncTemplates } from './syncTemplates.js';
