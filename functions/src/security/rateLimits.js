import { encodeFields } from '@dostika/domain/documentCodec';

import { commitWithRetry, upsertIfUnchanged } from '../database/commitWithRetry.js';
import { decodeSnapshot } from '../database/documents.js';
import { createLookupId } from '../database/references.js';
import { OperationError } from '../operations/OperationError.js';

/** Counts one use of `keyParts` in a `commitWithRetry` batch. Returns false, and adds nothing, at the limit. */
export async function addRateLimitUse({ workspaceRef, getNow }, batch, keyParts, { limit, windowMs }) {
  const snapshot = await workspaceRef
    .collection('rateLimits')
    .doc(createLookupId(...keyParts))
    .get();
  const storedWindow = decodeSnapshot(snapshot);
  const { useCount, expiresAt } =
    storedWindow?.expiresAt > getNow() ? storedWindow : { useCount: 0, expiresAt: getNow() + windowMs };
  if (useCount >= limit) {
    return false;
  }
  const fields = encodeFields({ useCount: useCount + 1, expiresAt });
  upsertIfUnchanged(batch, snapshot, fields);
  return true;
}

export async function enforceRateLimit(context, keyParts, rate) {
  if (!(await commitWithRetry(context.firestore, (batch) => addRateLimitUse(context, batch, keyParts, rate)))) {
    throw new OperationError('too-many-attempts', `${keyParts[0]} is limited to ${rate.limit} in ${rate.windowMs} ms`);
  }
}
