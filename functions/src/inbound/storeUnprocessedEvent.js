import { encodeFields } from '@dostika/domain/documentCodec';

import { MAX_EVENT_LENGTH } from '../channels/webhookParsing.js';
import { createLookupId } from '../database/references.js';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;
const MAX_DESCRIPTION_LENGTH = 1000;

/** Keeps an event that could not be parsed for an operator to inspect. A TTL policy on `expiresAt` removes it. */
export async function storeUnprocessedEvent({ firestore, logger, getNow }, { payload, description }) {
  const payloadJson = JSON.stringify(payload ?? null);
  const eventRef = firestore.collection('unprocessedEvents').doc(createLookupId(payloadJson));
  await eventRef.set(
    encodeFields({
      payloadJson: payloadJson.slice(0, MAX_EVENT_LENGTH),
      description: description.slice(0, MAX_DESCRIPTION_LENGTH),
      receivedAt: getNow(),
      expiresAt: getNow() + RETENTION_MS,
    }),
  );
  logger.warn(`Stored an unparsed event as ${eventRef.path}`);
}
