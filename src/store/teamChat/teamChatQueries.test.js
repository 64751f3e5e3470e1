import { hasIndexFor } from '../../../tests/support/hasIndexFor';
import { createChangedThreadsQuery, createTeamThreadsQuery } from './teamChatQueries';

test.each([createTeamThreadsQuery('agent'), createChangedThreadsQuery('agent')])(
  'the query in the order $orderBy has an index',
  (definition) => {
    expect(hasIndexFor(definition)).toBe(true);
  },
);
