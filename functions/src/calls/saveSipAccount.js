import { sipAccountSchema } from '@dostika/domain/callSchemas';
import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { encodeWithUpdatedAt, getRequiredDocument } from '../database/documents.js';
import { getUserRef } from '../database/references.js';
import { OperationError } from '../operations/OperationError.js';
import { createExtensionQuery } from './callerLookup.js';
import { addCredentialRefresh, getRequiredPbx } from './pbxSettings.js';
import { getSipPasswordRef } from './references.js';

export const saveSipAccount = {
  minimumRole: 'admin',
  inputSchema: z.extend(sipAccountSchema, { userId: documentIdSchema }),

  async handleRequest({ userId, extension, password }, { firestore, workspaceRef, secretCipher }) {
    await getRequiredPbx(workspaceRef);
    const userRef = getUserRef(workspaceRef, userId);

    await firestore.runTransaction(async (transaction) => {
      await getRequiredDocument(transaction, userRef);
      const [owner] = (await transaction.get(createExtensionQuery(workspaceRef, extension))).docs;
      if (owner && owner.id !== userId) {
        throw new OperationError('extension-in-use', `Extension ${extension} belongs to user ${owner.id}`, {
          userName: owner.get('name'),
        });
      }
      transaction.update(userRef, encodeWithUpdatedAt({ extension }));
      transaction.set(getSipPasswordRef(workspaceRef, userId), {
        encryptedPassword: secretCipher.encryptSecret(password),
      });
      addCredentialRefresh(transaction, workspaceRef);
    });
  },
};
