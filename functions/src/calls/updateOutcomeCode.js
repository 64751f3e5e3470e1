import { outcomeLabelSchema } from '@dostika/domain/callSchemas';
import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { encodeWithUpdatedAt, getRequiredDocument } from '../database/documents.js';
import { OperationError } from '../operations/OperationError.js';
import { assertUniqueLabel, getOutcomeCodesRef, listOutcomeCodes } from './outcomeCodes.js';

/** Renames, deactivates or reactivates a code. None is deleted, because past calls refer to it. */
export const updateOutcomeCode = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({
    outcomeCodeId: documentIdSchema,
    label: z.optional(outcomeLabelSchema),
    active: z.optional(z.boolean()),
  }),

  async handleRequest({ outcomeCodeId, ...changes }, { firestore, workspaceRef }) {
    const codeRef = getOutcomeCodesRef(workspaceRef).doc(outcomeCodeId);

    await firestore.runTransaction(async (transaction) => {
      const otherCodes = (await listOutcomeCodes(transaction, workspaceRef)).filter(({ id }) => id !== outcomeCodeId);
      const { label, active } = { ...(await getRequiredDocument(transaction, codeRef)), ...changes };
      assertUniqueLabel(label, otherCodes);
      if (!active && !otherCodes.some((code) => code.active)) {
        throw new OperationError('last-outcome-code', `Outcome code ${outcomeCodeId} is the last active one`);
      }
      transaction.update(codeRef, encodeWithUpdatedAt({ label, active }));
    });
  },
};
