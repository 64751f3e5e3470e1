import { hasIndexFor } from '../../../tests/support/hasIndexFor';
import { createTicketsQuery } from './ticketQueries';

const FILTER_COMBINATIONS = [[], ['open'], ['open', 'pending']].flatMap((statuses) =>
  [[], ['urgent'], ['high', 'urgent']].flatMap((priorities) =>
    [[], [null], ['agent']].map((assigneeIds) => ({ statuses, priorities, assigneeIds })),
  ),
);

test.each(FILTER_COMBINATIONS)('the filters %j have an index', (filters) => {
  expect(hasIndexFor(createTicketsQuery(filters))).toBe(true);
});
