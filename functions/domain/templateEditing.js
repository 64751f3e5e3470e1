import { hasKnownParts, isNamedVariable } from './templates.js';
import { MESSAGE_LIMITS } from './templateValidation.js';
import { listTemplateFields } from './templateValues.js';

const EDITABLE_STATUSES = ['draft', 'approved', 'rejected', 'paused'];

/** An edit replaces every component, so it would drop a part that the editor has no field for. */
export function canEditorExpress(language) {
  return (
    [language, ...language.cards].every(hasKnownParts) &&
    language.buttons.length <= MESSAGE_LIMITS.maxButtonCount &&
    !language.hasAutofill &&
    !listTemplateFields(language).some(({ kind, name }) => kind === 'text' && isNamedVariable(name))
  );
}

/** Returns the error reason that prevents an edit of `language`, or null. */
export function getEditRefusalReason(language) {
  if (language.externalId && !canEditorExpress(language)) {
    return 'template-read-only';
  }
  if (language.status === 'pending') {
    return 'template-in-review';
  }
  return EDITABLE_STATUSES.includes(language.status) ? null : 'template-disabled';
}

/** Meta fixes a template's name at its first submission. */
export function isSubmittedTemplate({ languages }) {
  return languages.some(({ externalId }) => externalId);
}
