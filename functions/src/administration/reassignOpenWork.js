import { isUrgentUnassigned, UNRESOLVED_STATUSES } from '@dostika/domain/tickets';

import { addAssignmentEvent } from '../conversations/internalMessages.js';
import { queryOpenConversations } from '../conversations/openConversations.js';
import { commitWithRetry, updateIfUnchanged } from '../database/commitWithRetry.js';
import { encodeWithUpdatedAt, getDocument } from '../database/documents.js';
import { getUserRef } from '../database/references.js';
import { addJob } from '../jobs/addJob.js';
import { addHistoryEntry } from '../tickets/ticketWrites.js';

const PAGE_SIZE = 50;

// Each changed document leaves the query, so the first page is read until it is empty.
async function updateAllMatches(firestore, query, addUpdate) {
  async function updatePage(batch) {
    const { docs } = await query.limit(PAGE_SIZE).get();
    docs.forEach((snapshot) => addUpdate(batch, snapshot));
    return docs.length;
  }
  let updatedCount;
  do {
    updatedCount = await commitWithRetry(firestore, updatePage);
  } while (updatedCount === PAGE_SIZE);
}

/** Gives a deactivated user's open conversations and unresolved tickets to the successor, or makes them unassigned. */
export async function reassignOpenWork(context, { userId, successorId, actorId }) {
  const { firestore, workspaceRef, getNow } = context;
  const successor = successorId && (await getDocument(getUserRef(workspaceRef, successorId)));
  const assigneeId = successor?.status === 'active' ? successorId : null;

  await updateAllMatches(firestore, queryOpenConversations(workspaceRef, userId), (batch, snapshot) => {
    updateIfUnchanged(
      batch,
      snapshot,
      encodeWithUpdatedAt({ assigneeId, status: assigneeId ? 'assigned' : 'unassigned' }),
    );
    addAssignmentEvent(batch, snapshot.ref, {
      eventName: assigneeId ? 'transferred' : 'released',
      actorId,
      assigneeId,
      at: getNow(),
    });
    if (assigneeId) {
      addJob(batch, context, 'conversationTransferred', { conversationId: snapshot.id, actorId, assigneeId });
    }
  });

  await updateAllMatches(
    firestore,
    workspaceRef.collection('tickets').where('assigneeId', '==', userId).where('status', 'in', UNRESOLVED_STATUSES),
    (batch, snapshot) => {
      const fields = {
        assigneeId,
        isUrgentUnassigned: isUrgentUnassigned({ priority: snapshot.get('priority'), assigneeId }),
      };
      updateIfUnchanged(batch, snapshot, encodeWithUpdatedAt(fields));
      addHistoryEntry({ ...context, user: { id: actorId } }, batch, snapshot.id, {
        field: 'assigneeId',
        from: userId,
        to: assigneeId,
      });
    },
  );
}
