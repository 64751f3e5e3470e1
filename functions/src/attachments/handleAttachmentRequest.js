import { MAX_FILE_NAME_LENGTH, UPLOAD_FIELD_SCHEMAS } from '@dostika/domain/attachments';
import { INTERNAL_POLICY } from '@dostika/domain/channelPolicies';
import { findFileViolation } from '@dostika/domain/messageLimits';
import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { authenticateMember, isCurrentSession } from '../auth/sessions.js';
import { getDocument } from '../database/documents.js';
import { getUserRef, getWorkspaceRef } from '../database/references.js';
import { OperationError } from '../operations/OperationError.js';
import { storeFile } from './attachmentStore.js';
import { isValidAttachmentSignature } from './attachmentUrls.js';
import { createReadyAttachment, getRequiredFile } from './resolveAttachments.js';
import { sendFileResponse } from './sendFileResponse.js';
import { UPLOAD_RETENTION_MS } from './uploadRetention.js';

const pathSchema = z.tuple([z.literal(''), documentIdSchema, documentIdSchema]);
const uploadQuerySchema = z.object(UPLOAD_FIELD_SCHEMAS);

async function authenticateRequest(context, request) {
  const idToken = /^Bearer (.+)$/.exec(request.get('Authorization'))?.[1] ?? '';
  const token = await context.auth.verifyIdToken(idToken).catch((error) => {
    throw new OperationError('not-signed-in', `The ID token was refused with code ${error.code}`);
  });
  const { user, workspaceRef } = await authenticateMember(context, { uid: token.uid, token });
  if (workspaceRef.id !== context.workspaceRef.id) {
    throw new OperationError('no-workspace', `User ${user.id} is not a member of workspace ${context.workspaceRef.id}`);
  }
  return user;
}

async function handleUpload(context, attachmentId, { request, response }) {
  const user = await authenticateRequest(context, request);
  const query = uploadQuerySchema.safeParse(request.query).data;
  if (!query) {
    throw new OperationError('invalid-input', `Expected mime, and name with 1 to ${MAX_FILE_NAME_LENGTH} characters`);
  }
  const bytes = request.rawBody ?? Buffer.alloc(0);
  const violation = findFileViolation(INTERNAL_POLICY, { ...query, size: bytes.length });
  if (violation) {
    throw new OperationError(violation.reason, `The body has ${bytes.length} bytes`, violation.details);
  }
  const expiresAt = context.getNow() + UPLOAD_RETENTION_MS;
  const file = await storeFile(context, { ...query, id: attachmentId, bytes, uploadedById: user.id, expiresAt });
  if (file.uploadedById !== user.id) {
    throw new OperationError('invalid-input', `Attachment id ${attachmentId} is already in use`);
  }
  response.json(createReadyAttachment(context, file));
}

// Returns null for a link that was signed for a provider or a visitor.
async function authenticateSignedLink({ workspaceRef }, { userId, sessionVersion }) {
  if (!userId) {
    return null;
  }
  const user = await getDocument(getUserRef(workspaceRef, userId));
  if (!isCurrentSession({ token: { sessionVersion: Number(sessionVersion) } }, user)) {
    throw new OperationError('session-revoked', `sessionVersion ${sessionVersion} of user ${userId} is revoked`);
  }
  return user;
}

async function handleDownload(context, attachmentId, { request, response }) {
  const isSigned = Boolean(request.query.signature);
  if (isSigned && !isValidAttachmentSignature(context, attachmentId, request.query)) {
    response.sendStatus(403);
    return;
  }
  const user = await (isSigned
    ? authenticateSignedLink(context, request.query)
    : authenticateRequest(context, request));
  const file = await getRequiredFile({ ...context, user }, attachmentId);
  await sendFileResponse(context, file, { request, response });
}

const HANDLERS_BY_METHOD = { GET: handleDownload, HEAD: handleDownload, PUT: handleUpload };

/** Serves `/{workspaceId}/{attachmentId}`. An upload is a PUT of the raw bytes, with `name` and `mime` in the query. */
export async function handleAttachmentRequest(services, request, response) {
  const handleMethod = HANDLERS_BY_METHOD[request.method];
  const [, workspaceId, attachmentId] = pathSchema.safeParse(request.path.split('/')).data ?? [];
  if (!handleMethod) {
    response.set('Allow', Object.keys(HANDLERS_BY_METHOD).join(', ')).sendStatus(405);
    return;
  }
  if (!attachmentId) {
    response.sendStatus(404);
    return;
  }

  const context = { ...services, workspaceRef: getWorkspaceRef(services.firestore, workspaceId) };
  try {
    await handleMethod(context, attachmentId, { request, response });
  } catch (error) {
    if (error instanceof OperationError) {
      response.status(error.httpErrorCode.status).json({ message: error.message, details: error.details });
    } else {
      services.logger.error(`${request.method} of attachment ${attachmentId} failed`, error);
      response.sendStatus(500);
    }
  }
}
