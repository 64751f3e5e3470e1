import * as z from 'zod/mini';

import { getDocument } from '../database/documents.js';
import { getPbxSecretsRef } from './references.js';

/** Returns the settings that an admin edits. Of each password and secret, it tells only whether one is stored. */
export const getPhoneSystem = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({}),

  async handleRequest(input, { workspaceRef, settings }) {
    const [{ pbx }, secrets, passwords] = await Promise.all([
      getDocument(workspaceRef),
      getDocument(getPbxSecretsRef(workspaceRef)),
      workspaceRef.collection('sipPasswords').select().get(),
    ]);
    return {
      webSocketUrl: pbx?.webSocketUrl ?? '',
      domain: pbx?.domain ?? '',
      iceUrls: secrets?.iceUrls?.join('\n') ?? '',
      turnUsername: secrets?.turnUsername ?? '',
      hasTurnPassword: Boolean(secrets?.encryptedTurnPassword),
      eventUrl: `${settings.functionsUrl}/receivePbxEvent/${workspaceRef.id}`,
      hasEventSecret: Boolean(secrets?.eventSecretHash),
      userIdsWithPassword: passwords.docs.map(({ id }) => id),
    };
  },
};
