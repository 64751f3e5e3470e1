import { createInboundCallId } from '@dostika/domain/calls';
import { pbxEventSchema } from '@dostika/domain/callSchemas';
import { normalizeCallerId } from '@dostika/domain/dialStrings';
import { documentIdSchema } from '@dostika/domain/schemas';

import { getDocument } from '../database/documents.js';
import { getWorkspaceRef } from '../database/references.js';
import { isSameSecret } from '../security/isSameSecret.js';
import { findUserByExtension } from './callerLookup.js';
import { markCallAnswered, markCallMissed, ringUser } from './inboundCalls.js';
import { getPbxSecretsRef } from './references.js';

const HANDLERS_BY_EVENT = {
  ringing: ringUser,
  cancelled: markCallMissed,
  timeout: markCallMissed,
  answered: markCallAnswered,
};

// Returns null for an unknown workspace and for a wrong secret alike.
async function authenticatePbx({ firestore, secretCipher }, request) {
  const workspaceId = request.path.split('/').at(-1);
  const secret = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!secret || !documentIdSchema.safeParse(workspaceId).success) {
    return null;
  }
  const workspaceRef = getWorkspaceRef(firestore, workspaceId);
  const expectedHash = (await getDocument(getPbxSecretsRef(workspaceRef)))?.eventSecretHash;
  return expectedHash && isSameSecret(secretCipher.hashSecret(secret), expectedHash) ? workspaceRef : null;
}

async function applyPbxEvent(services, workspaceRef, { event, callId, extension, from }) {
  const [workspace, user] = await Promise.all([
    getDocument(workspaceRef),
    findUserByExtension(workspaceRef, extension),
  ]);
  // A PBX also has extensions that belong to no user.
  if (user) {
    await HANDLERS_BY_EVENT[event](
      { ...services, workspaceRef, user },
      { callId: createInboundCallId(extension, callId), number: normalizeCallerId(from, workspace.defaultCountry) },
    );
  }
}

/** Handles `POST /<workspaceId>`, with that workspace's event secret as the bearer token. */
export async function handlePbxEvent(services, request, response) {
  if (request.method !== 'POST') {
    response.set('Allow', 'POST').sendStatus(405);
    return;
  }
  try {
    const workspaceRef = await authenticatePbx(services, request);
    if (!workspaceRef) {
      response.sendStatus(401);
      return;
    }
    const { data: pbxEvent, error } = pbxEventSchema.safeParse(request.body);
    if (error) {
      response.status(400).json({ error: `Invalid ${error.issues[0].path.join('.') || 'body'}` });
      return;
    }
    await applyPbxEvent(services, workspaceRef, pbxEvent);
    response.sendStatus(200);
  } catch (error) {
    services.logger.error('Failed to apply a PBX event', error);
    response.sendStatus(500);
  }
}
