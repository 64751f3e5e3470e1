import { hasIndexFor } from '../../../tests/support/hasIndexFor';
import { createInboxQuery, INBOX_SORTS, INBOX_STATUS_FILTERS } from './inboxQueries';

test('every combination of tab, channel, status and sort has an index', () => {
  const views = ['mine', 'unassigned', 'all'].flatMap((tab) =>
    ['all', 'whatsapp'].flatMap((channelType) =>
      INBOX_STATUS_FILTERS.flatMap((status) => INBOX_SORTS.map((sort) => ({ tab, channelType, status, sort }))),
    ),
  );

  expect(views.filter((view) => !hasIndexFor(createInboxQuery(view, 'user')))).toEqual([]);
});
