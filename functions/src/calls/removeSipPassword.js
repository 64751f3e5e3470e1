import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { addSipPasswordDeletion } from './addSipPasswordDeletion.js';
import { addCredentialRefresh, getRequiredPbx } from './pbxSettings.js';

export const removeSipPassword = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ userId: documentIdSchema }),

  async handleRequest({ userId }, { firestore, workspaceRef }) {
    await getRequiredPbx(workspaceRef);
    const batch = firestore.batch();
    addSipPasswordDeletion(batch, workspaceRef, userId);
    addCredentialRefresh(batch, workspaceRef);
    await batch.commit();
  },
};
