import { createExcerpt } from '@dostika/domain/searchHighlights';
import { getTicketActivityPath } from '@dostika/domain/tickets';

import { getDocument } from '../database/documents.js';
import { getUserRef } from '../database/references.js';
import { translateText } from '../i18n/translateText.js';
import { notifyUsersById } from '../notifications/notifyUsers.js';
import { TICKET_TEXTS } from './texts.js';
import { getTicketRef } from './ticketWrites.js';

async function createTicketNotification(workspaceRef, ticket, { textKey, actorId, preview }) {
  const actor = await getDocument(getUserRef(workspaceRef, actorId));
  return {
    kind: 'ticket',
    recordId: ticket.id,
    route: { name: 'Ticket', params: { ticketId: ticket.id } },
    actorId,
    preview: preview && `${actor.name}: ${preview}`,
    createText: (language) => ({
      title: `#${ticket.number} ${ticket.subject}`,
      body: translateText(TICKET_TEXTS, language, textKey, { actor: actor.name }),
    }),
  };
}

export async function notifyOfAssignment(context, { ticketId, actorId, assigneeId }) {
  const { workspaceRef } = context;
  const ticket = await getDocument(getTicketRef(workspaceRef, ticketId));
  if (ticket.assigneeId === assigneeId) {
    const notification = await createTicketNotification(workspaceRef, ticket, { textKey: 'assigned', actorId });
    await notifyUsersById(context, [assigneeId], notification);
  }
}

export async function notifyOfComment(context, { ticketId, commentId, recipientIds }) {
  const { workspaceRef } = context;
  const [ticket, comment] = await Promise.all([
    getDocument(getTicketRef(workspaceRef, ticketId)),
    getDocument(workspaceRef.collection(getTicketActivityPath(ticketId)).doc(commentId)),
  ]);
  const notification = await createTicketNotification(workspaceRef, ticket, {
    textKey: 'commented',
    actorId: comment.authorId,
    preview: createExcerpt(comment.body, []),
  });
  await notifyUsersById(context, recipientIds, notification);
}
