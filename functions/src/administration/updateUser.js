import { extensionSchema, nameSchema } from '@dostika/domain/administrationSchemas';
import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { addSipPasswordDeletion } from '../calls/addSipPasswordDeletion.js';
import { encodeWithUpdatedAt, getRequiredDocument } from '../database/documents.js';
import { getUserRef } from '../database/references.js';
import { assertExtensionFree } from './userGuards.js';

export const updateUser = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ userId: documentIdSchema, name: nameSchema, extension: extensionSchema }),

  async handleRequest({ userId, name, extension }, { firestore, workspaceRef }) {
    const userRef = getUserRef(workspaceRef, userId);

    await firestore.runTransaction(async (transaction) => {
      const user = await getRequiredDocument(transaction, userRef);
      await assertExtensionFree(transaction, workspaceRef, { extension, holderRef: userRef });
      transaction.update(userRef, encodeWithUpdatedAt({ name, extension }));
      // The password belongs to the previous extension.
      if (extension !== user.extension) {
        addSipPasswordDeletion(transaction, workspaceRef, userId);
      }
    });
  },
};
