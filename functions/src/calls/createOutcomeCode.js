import { MAX_OUTCOME_CODES, outcomeLabelSchema } from '@dostika/domain/callSchemas';
import * as z from 'zod/mini';

import { encodeWithUpdatedAt } from '../database/documents.js';
import { OperationError } from '../operations/OperationError.js';
import { assertUniqueLabel, getOutcomeCodesRef, listOutcomeCodes } from './outcomeCodes.js';

export const createOutcomeCode = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ label: outcomeLabelSchema }),

  async handleRequest({ label }, { firestore, workspaceRef, getNow }) {
    const codeRef = getOutcomeCodesRef(workspaceRef).doc();

    await firestore.runTransaction(async (transaction) => {
      const codes = await listOutcomeCodes(transaction, workspaceRef);
      if (codes.length >= MAX_OUTCOME_CODES) {
        throw new OperationError('too-many-outcome-codes', `The workspace has ${codes.length} outcome codes`, {
          limit: MAX_OUTCOME_CODES,
        });
      }
      assertUniqueLabel(label, codes);
      transaction.create(codeRef, encodeWithUpdatedAt({ label, active: true, createdAt: getNow() }));
    });
    return { outcomeCodeId: codeRef.id };
  },
};
