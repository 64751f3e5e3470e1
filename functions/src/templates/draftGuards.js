import { getEditRefusalReason } from '@dostika/domain/templateEditing';

import { OperationError } from '../operations/OperationError.js';

export function assertEditable(language, draft) {
  const changesFixedCategory = language.status === 'approved' && language.category !== draft.category;
  const reason = getEditRefusalReason(language) ?? (changesFixedCategory ? 'template-category-fixed' : null);
  if (reason) {
    throw new OperationError(
      reason,
      `Language ${language.code} has status ${language.status} and category ${language.category}`,
    );
  }
}

export function createViolationError({ path, reason }) {
  return new OperationError('invalid-template', `Invalid ${path}: ${reason}`, { field: path, rule: reason });
}
