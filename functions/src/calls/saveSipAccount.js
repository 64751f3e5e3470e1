import { sipAccountSchema } from '@dostika/domain/callSchemas';
import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { assertExtensionFree } from '../administration/userGuards.js';
import { encodeWithUpdatedAt, getRequiredDocument } from '../database/documents.js';
import { getUserRef } from '../database/references.js';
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
      await assertExtensionFree(transaction, workspaceRef, { extension, holderRef: userRef });
      transaction.update(userRef, encodeWithUpdatedAt({ extension }));
      transaction.set(getSipPasswordRef(workspaceRef, userId), {
        encryptedPassword: secretCipher.encryptSecret(password),
      });
      addCredentialRefresh(transaction, workspaceRef);
    });
  },
};
