import { isWithinContactLimits, mergeContactFields } from '@dostika/domain/contactMerging';
import { documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { commitWithRetry } from '../database/commitWithRetry.js';
import { decodeRequiredSnapshot } from '../database/documents.js';
import { getContactRef } from '../database/references.js';
import { OperationError } from '../operations/OperationError.js';
import { saveMergedContact } from './contactWrites.js';
import { moveContactRecords } from './linkedRecords.js';

const MAX_MERGED_ID_COUNT = 100;

function combineHandles(contact, duplicate) {
  const handles = [...contact.handles, ...duplicate.handles];
  return [...new Map(handles.map((handle) => [`${handle.channelId}/${handle.externalId}`, handle])).values()];
}

function createMergedFields(contact, duplicate, isDuplicatePrimary) {
  const fields = isDuplicatePrimary ? mergeContactFields(duplicate, contact) : mergeContactFields(contact, duplicate);
  if (!isWithinContactLimits(fields)) {
    throw new OperationError(
      'merge-too-large',
      `Contacts ${contact.id} and ${duplicate.id} together exceed the limit of phones, emails or tags`,
    );
  }
  const mergedIds = [...(contact.mergedContactIds ?? []), ...(duplicate.mergedContactIds ?? []), duplicate.id];
  return {
    ...fields,
    handles: combineHandles(contact, duplicate),
    mergedContactIds: mergedIds.slice(-MAX_MERGED_ID_COUNT),
  };
}

/** Merges `duplicateId` into `contactId`. With `isDuplicatePrimary`, the result has the duplicate's name and company. */
export const mergeContacts = {
  minimumRole: 'supervisor',
  inputSchema: z
    .strictObject({
      contactId: documentIdSchema,
      duplicateId: documentIdSchema,
      isDuplicatePrimary: z.optional(z.boolean()),
    })
    .check(
      z.refine(({ contactId, duplicateId }) => contactId !== duplicateId, {
        path: ['duplicateId'],
        error: 'expected a duplicateId other than contactId',
      }),
    ),

  async handleRequest({ contactId, duplicateId, isDuplicatePrimary }, context) {
    const { firestore, workspaceRef } = context;
    await commitWithRetry(firestore, async (batch) => {
      const [snapshot, duplicateSnapshot] = await firestore.getAll(
        getContactRef(workspaceRef, contactId),
        getContactRef(workspaceRef, duplicateId),
      );
      const contact = decodeRequiredSnapshot(snapshot);
      // A retry after a lost response finds the contacts already merged.
      if (!contact.mergedContactIds?.includes(duplicateId)) {
        const fields = createMergedFields(contact, decodeRequiredSnapshot(duplicateSnapshot), isDuplicatePrimary);
        await saveMergedContact(context, batch, { snapshot, duplicateSnapshot }, fields);
      }
    });
    // The `contactsMerged` job completes this when the request is interrupted.
    await moveContactRecords(context, { duplicateId });
  },
};
