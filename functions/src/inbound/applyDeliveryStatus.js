import { getDocument } from '../database/documents.js';
import { getExternalMessageRef } from '../database/references.js';
import { recordDeliveryStatus } from '../outbound/recordDeliveryStatus.js';

/** Ignores the status of a message that another application sent. */
export async function applyDeliveryStatus(context, { externalId, correlationId, deliveryStatus, failureReason }) {
  const { workspaceRef, channelId } = context;
  const lookups = await Promise.all(
    [externalId, correlationId]
      .filter(Boolean)
      .map((id) => getDocument(getExternalMessageRef(workspaceRef, channelId, id))),
  );
  const lookup = lookups.find(Boolean);
  if (lookup) {
    await recordDeliveryStatus(context, lookup, { deliveryStatus, failureReason, externalId });
  }
}
