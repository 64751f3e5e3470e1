import { randomUUID } from 'node:crypto';

import { createSessionCaller } from '../../dev/seed/inProcessCalls.js';

/**
 * Calls `serveAttachments` over HTTP as `member`. The Authentication emulator issues ID tokens only for its default
 * project, so here a token is the member's claims as JSON. The phone tests use real tokens.
 */
export function createAttachmentClient(backend, member) {
  jest.spyOn(backend.services.auth, 'verifyIdToken').mockImplementation(async (idToken) => JSON.parse(idToken));
  const { uid, token } = createSessionCaller(member);
  const authorization = { Authorization: `Bearer ${JSON.stringify({ ...token, uid })}` };

  return {
    downloadFile: (url, headers) => fetch(url, { headers: { ...authorization, ...headers } }),

    async uploadFile({
      id = randomUUID(),
      bytes = Buffer.from('%PDF'),
      name = 'Fatura 1.pdf',
      mime = 'application/pdf',
    } = {}) {
      const url = `${backend.functionsUrl}/serveAttachments/${member.workspaceId}/${id}`;
      const response = await fetch(`${url}?${new URLSearchParams({ name, mime })}`, {
        method: 'PUT',
        headers: { ...authorization, 'Content-Type': 'application/octet-stream' },
        body: bytes,
      });
      return { id, url, result: await response.json() };
    },
  };
}

export async function readResponseBytes(response) {
  return Buffer.from(await response.arrayBuffer());
}
