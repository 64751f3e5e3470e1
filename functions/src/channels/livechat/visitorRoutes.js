import { randomInt, randomUUID } from 'node:crypto';

import { UPLOAD_FIELD_SCHEMAS } from '@dostika/domain/attachments';
import { mailboxSchema } from '@dostika/domain/emails';
import { createRequiredTextSchema, createTextSchema, documentIdSchema } from '@dostika/domain/schemas';
import { isWithinWorkingHours } from '@dostika/domain/workingHours';
import * as z from 'zod/mini';

import { getDocument } from '../../database/documents.js';
import { translateText } from '../../i18n/translateText.js';
import { applyWatermark } from '../../inbound/applyWatermark.js';
import { OperationError } from '../../operations/OperationError.js';
import { storeVisitorMessage } from './storeVisitorMessage.js';
import { LIVE_CHAT_TEXTS } from './texts.js';
import { createVisitorToken } from './visitorTokens.js';
import { waitForVisitorMessages } from './waitForVisitorMessages.js';
import { MAX_BODY_LENGTH, MAX_FILE_BYTES, MAX_VISITOR_NAME_LENGTH } from './widget/limits.js';

const MINUTE_MS = 60000;
const HOUR_MS = 60 * MINUTE_MS;

/**
 * The widget's requests by path, all of them POSTs. `visitorRate` limits one visitor, and requires a token;
 * `addressRate` limits one IP address, which can start many sessions.
 */
export const VISITOR_ROUTES = {
  settings: {
    inputSchema: z.object({}),
    async handleRequest(input, { workspaceRef, channel, getNow }) {
      const { name, defaultLanguage } = await getDocument(workspaceRef);
      return { name, defaultLanguage, isOpen: isWithinWorkingHours(channel, getNow()) };
    },
  },

  sessions: {
    addressRate: { limit: 30, windowMs: HOUR_MS },
    inputSchema: z.object({
      name: z.optional(createTextSchema(MAX_VISITOR_NAME_LENGTH)),
      email: z.catch(z.nullable(mailboxSchema), null),
    }),
    async handleRequest({ name, email }, context) {
      const { defaultLanguage } = await getDocument(context.workspaceRef);
      const fallbackName = translateText(LIVE_CHAT_TEXTS, defaultLanguage, 'visitorName', {
        number: randomInt(1000, 10000),
      });
      return { token: createVisitorToken(context, { id: randomUUID(), name: name || fallbackName, email }) };
    },
  },

  messages: {
    visitorRate: { limit: 20, windowMs: MINUTE_MS },
    addressRate: { limit: 600, windowMs: HOUR_MS },
    inputSchema: z.object({ clientId: documentIdSchema, body: createRequiredTextSchema(MAX_BODY_LENGTH) }),
    async handleRequest(input, context) {
      await storeVisitorMessage(context, context.visitor, input);
    },
  },

  files: {
    visitorRate: { limit: 20, windowMs: HOUR_MS },
    addressRate: { limit: 40, windowMs: HOUR_MS },
    hasFileBody: true,
    inputSchema: z.object({ ...UPLOAD_FIELD_SCHEMAS, clientId: documentIdSchema }),
    async handleRequest({ clientId, name, mime }, context) {
      const bytes = context.rawBody ?? [];
      if (bytes.length === 0 || bytes.length > MAX_FILE_BYTES) {
        throw new OperationError('invalid-file', `The body has ${bytes.length} bytes; expected 1 to ${MAX_FILE_BYTES}`);
      }
      await storeVisitorMessage(context, context.visitor, { clientId, file: { name, mime, bytes } });
    },
  },

  updates: {
    visitorRate: { limit: 120, windowMs: MINUTE_MS },
    inputSchema: z.object({ version: z.nullish(documentIdSchema) }),
    handleRequest({ version }, context) {
      return waitForVisitorMessages(context, context.visitor, { version, signal: context.signal });
    },
  },

  receipts: {
    visitorRate: { limit: 60, windowMs: MINUTE_MS },
    inputSchema: z.object({ deliveryStatus: z.enum(['delivered', 'read']), watermarkAt: z.int() }),
    handleRequest(receipt, context) {
      return applyWatermark(context, { ...receipt, customer: { externalIds: [context.visitor.id] } });
    },
  },
};
