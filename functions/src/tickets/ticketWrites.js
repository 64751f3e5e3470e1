import { encodeFields } from '@dostika/domain/documentCodec';
import { createTicketActivity, getTicketActivityPath } from '@dostika/domain/tickets';

import { assertAssignable } from '../administration/userGuards.js';
import { decodeRequiredSnapshot } from '../database/documents.js';
import { getContactRef, getUserRef } from '../database/references.js';
import { addJob } from '../jobs/addJob.js';

export function getTicketRef(workspaceRef, ticketId) {
  return workspaceRef.collection('tickets').doc(ticketId);
}

export async function getContactName(workspaceRef, contactId) {
  return contactId === null ? '' : decodeRequiredSnapshot(await getContactRef(workspaceRef, contactId).get()).name;
}

/** Adds `change`, which is `{ field, from, to }`, to the ticket's history. */
export function addHistoryEntry({ workspaceRef, user, getNow }, batch, ticketId, change) {
  const entry = createTicketActivity({ ticketId, authorId: user.id, change, at: getNow() });
  batch.create(workspaceRef.collection(getTicketActivityPath(ticketId)).doc(), encodeFields(entry));
}

/** Rejects unless `assigneeId` is an active member, and adds the job that notifies them. */
export async function addAssignment(context, batch, ticketId, assigneeId) {
  assertAssignable(decodeRequiredSnapshot(await getUserRef(context.workspaceRef, assigneeId).get()));
  if (assigneeId !== context.user.id) {
    addJob(batch, context, 'ticketAssigned', { ticketId, actorId: context.user.id, assigneeId });
  }
}
