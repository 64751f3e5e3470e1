import { UNRESOLVED_STATUSES } from '@dostika/domain/tickets';

const PAGE_SIZE = 15;

/** An empty list does not filter. `assigneeIds` holds at most one user id, or null for unassigned tickets. */
export const NO_TICKET_FILTERS = { statuses: [], priorities: [], assigneeIds: [] };
export const DEFAULT_TICKET_FILTERS = { ...NO_TICKET_FILTERS, statuses: UNRESOLVED_STATUSES };

export function createTicketsQuery({ statuses, priorities, assigneeIds }) {
  const filters = [
    statuses.length > 0 && ['status', 'in', statuses],
    priorities.length > 0 && ['priority', 'in', priorities],
    assigneeIds.length > 0 && ['assigneeId', '==', assigneeIds[0]],
  ];
  return {
    collectionPath: 'tickets',
    filters: filters.filter(Boolean),
    orderBy: [
      ['isUrgentUnassigned', 'desc'],
      ['updatedAt', 'desc'],
    ],
    limit: PAGE_SIZE,
  };
}
