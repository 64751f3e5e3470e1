import { phoneSystemSchema, splitIceUrls } from '@dostika/domain/callSchemas';

import { encodeWithUpdatedAt, getRequiredDocument } from '../database/documents.js';
import { OperationError } from '../operations/OperationError.js';
import { addDefaultOutcomeCodes, listOutcomeCodes } from './outcomeCodes.js';
import { getPbxSecretsRef } from './references.js';

function createIceSettings({ iceUrls, turnUsername, turnPassword }, storedPassword, secretCipher) {
  const urls = splitIceUrls(iceUrls);
  if (!urls.some((url) => url.startsWith('turn'))) {
    return { iceUrls: urls, turnUsername: '', encryptedTurnPassword: null };
  }
  const encryptedTurnPassword = turnPassword ? secretCipher.encryptSecret(turnPassword) : storedPassword;
  // WebRTC refuses to create a connection with such a server, which would fail every call.
  if (!turnUsername || !encryptedTurnPassword) {
    throw new OperationError('invalid-turn-login', 'A TURN URL in iceUrls requires turnUsername and turnPassword');
  }
  return { iceUrls: urls, turnUsername, encryptedTurnPassword };
}

export const savePhoneSystem = {
  minimumRole: 'admin',
  inputSchema: phoneSystemSchema,

  async handleRequest({ webSocketUrl, domain, ...iceInput }, context) {
    const { firestore, workspaceRef, secretCipher } = context;
    const secretsRef = getPbxSecretsRef(workspaceRef);

    await firestore.runTransaction(async (transaction) => {
      const workspace = await getRequiredDocument(transaction, workspaceRef);
      const storedPassword = (await transaction.get(secretsRef)).get('encryptedTurnPassword');
      const outcomeCodes = await listOutcomeCodes(transaction, workspaceRef);

      transaction.set(secretsRef, createIceSettings(iceInput, storedPassword, secretCipher), { merge: true });
      transaction.update(workspaceRef, { pbx: encodeWithUpdatedAt({ webSocketUrl, domain }) });
      if (outcomeCodes.length === 0) {
        addDefaultOutcomeCodes(transaction, context, workspace.defaultLanguage);
      }
    });
  },
};
