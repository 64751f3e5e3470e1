import { normalizeSearchText } from '@dostika/domain/searchText';

import { decodeSnapshot, encodeWithUpdatedAt } from '../database/documents.js';
import { translateText } from '../i18n/translateText.js';
import { OperationError } from '../operations/OperationError.js';
import { CALL_TEXTS } from './texts.js';

const DEFAULT_CODE_IDS = ['resolved', 'followUp', 'sale', 'noAnswer', 'wrongNumber'];

export function getOutcomeCodesRef(workspaceRef) {
  return workspaceRef.collection('outcomeCodes');
}

export async function listOutcomeCodes(transaction, workspaceRef) {
  return (await transaction.get(getOutcomeCodesRef(workspaceRef))).docs.map(decodeSnapshot);
}

export function assertUniqueLabel(label, otherCodes) {
  const duplicate = otherCodes.find((code) => normalizeSearchText(code.label) === normalizeSearchText(label));
  if (duplicate) {
    throw new OperationError('duplicate-outcome-code', `Outcome code ${duplicate.id} has the same label`);
  }
}

/** A call cannot end without an outcome code, so a workspace gets these with its phone system. */
export function addDefaultOutcomeCodes(transaction, { workspaceRef, getNow }, language) {
  DEFAULT_CODE_IDS.forEach((id, index) => {
    // Codes are listed by `createdAt`.
    const code = { label: translateText(CALL_TEXTS, language, id), active: true, createdAt: getNow() + index };
    transaction.create(getOutcomeCodesRef(workspaceRef).doc(id), encodeWithUpdatedAt(code));
  });
}
