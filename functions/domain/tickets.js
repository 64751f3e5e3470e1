import * as z from 'zod/mini';

import { hasMinimumRole } from './roles.js';
import { createRequiredTextSchema, createTextSchema, documentIdSchema } from './schemas.js';

export const TICKET_STATUSES = ['open', 'pending', 'resolved', 'closed'];
export const UNRESOLVED_STATUSES = ['open', 'pending'];
export const TICKET_PRIORITIES = ['low', 'normal', 'high', 'urgent'];
export const MAX_SUBJECT_LENGTH = 200;

const MAX_DESCRIPTION_LENGTH = 10000;
const MAX_DUE_TIME = Date.UTC(2200, 0, 1);

const NEXT_STATUSES = {
  open: ['pending', 'resolved'],
  pending: ['open', 'resolved'],
  resolved: ['closed'],
  closed: ['open'],
};

export const TICKET_FIELD_SCHEMAS = {
  subject: createRequiredTextSchema(MAX_SUBJECT_LENGTH),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  priority: z.enum(TICKET_PRIORITIES),
  assigneeId: z.nullable(documentIdSchema),
  contactId: z.nullable(documentIdSchema),
  dueAt: z.nullable(z.int().check(z.minimum(0), z.maximum(MAX_DUE_TIME))),
};

export function listNextStatuses(status) {
  return NEXT_STATUSES[status];
}

export function isUrgentUnassigned({ priority, assigneeId }) {
  return priority === 'urgent' && assigneeId === null;
}

export function isTicketOverdue({ status, dueAt }, now) {
  return UNRESOLVED_STATUSES.includes(status) && dueAt !== null && dueAt < now;
}

/** Agents hand over their own tickets; supervisors and admins, any. */
export function canReassignTicket(user, ticket) {
  return ticket.assigneeId === user.id || hasMinimumRole(user.role, 'supervisor');
}

/** An unassigned ticket has no owner, so any member edits or takes it. */
export function canEditTicket(user, ticket) {
  return ticket.assigneeId === null || canReassignTicket(user, ticket);
}

/** The collection holds a ticket's comments and its change history. */
export function getTicketActivityPath(ticketId) {
  return `tickets/${ticketId}/activity`;
}

/** `fields` needs `ticketId`, `authorId` and `at`, and a comment's `body` or a `change` of `{ field, from, to }`. */
export function createTicketActivity(fields) {
  return { body: '', change: null, ...fields };
}
