import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { commitWithRetry } from '../database/commitWithRetry.js';
import { addJob } from '../jobs/addJob.js';
import { deleteIndexedRecord } from '../search/indexedRecords.js';
import { getCompanyRef } from './companyWrites.js';
import { unlinkCompany } from './linkedRecords.js';

export const deleteCompany = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ companyId: documentIdSchema }),

  async handleRequest({ companyId }, context) {
    await commitWithRetry(context.firestore, async (batch) => {
      const snapshot = await getCompanyRef(context.workspaceRef, companyId).get();
      if (snapshot.exists) {
        deleteIndexedRecord(context, batch, snapshot);
        addJob(batch, context, 'companyDeleted', { companyId });
      }
    });
    // The `companyDeleted` job completes this when the request is interrupted.
    await unlinkCompany(context, { companyId });
  },
};
