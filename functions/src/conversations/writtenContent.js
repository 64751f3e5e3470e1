import { attachmentReferencesSchema, getMessageType } from '@dostika/domain/attachments';
import { MAX_MESSAGE_LENGTH } from '@dostika/domain/channelPolicies';
import { findMessageViolation } from '@dostika/domain/messageLimits';
import { summarizeMessage } from '@dostika/domain/messages';
import { createTextSchema, documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { resolveAttachments } from '../attachments/resolveAttachments.js';
import { getDocument } from '../database/documents.js';
import { getMessageRef } from '../database/references.js';
import { OperationError } from '../operations/OperationError.js';

/** The input fields that a reply and an internal note share. */
export const WRITTEN_MESSAGE_FIELDS = {
  messageId: documentIdSchema,
  conversationId: documentIdSchema,
  body: z._default(createTextSchema(MAX_MESSAGE_LENGTH), ''),
  attachments: attachmentReferencesSchema,
  quotedMessageId: z.nullish(documentIdSchema),
};

/** `subject` names the checked value in the error message. */
export function assertNoViolation(violation, subject) {
  if (violation) {
    const { reason, details } = violation;
    throw new OperationError(
      reason,
      `${subject} has violation ${reason} with limit ${details.limit ?? 'none'}`,
      details,
    );
  }
}

/** Throws unless a stored `message` is the result of the caller's earlier request with the same id. */
export function assertOwnMessage(user, message, direction) {
  if (message.sentById !== user.id || message.direction !== direction) {
    throw new OperationError('invalid-input', `messageId ${message.id} is already in use`, { field: 'messageId' });
  }
}

/** Returns the `type`, `body`, `attachments` and `quotedMessage` that `input` describes, checked against `policy`. */
export async function resolveWrittenContent(context, policy, input) {
  const { messageId, conversationId, body, quotedMessageId } = input;
  if (body === '' && input.attachments.length === 0) {
    throw new OperationError('invalid-input', 'Invalid body: required without attachments', { field: 'body' });
  }
  const [attachments, quotedMessage] = await Promise.all([
    resolveAttachments(context, input.attachments),
    quotedMessageId ? getDocument(getMessageRef(context.workspaceRef, conversationId, quotedMessageId)) : null,
  ]);
  assertNoViolation(findMessageViolation(policy, { body, attachments }), `Message ${messageId}`);

  return {
    type: getMessageType(attachments),
    body,
    attachments,
    quotedMessage: quotedMessage && { ...summarizeMessage(quotedMessage), externalId: quotedMessage.externalId },
  };
}
