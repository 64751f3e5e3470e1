import { hasIndexFor } from '../../../tests/support/hasIndexFor';
import { createRecentCallsQuery, createUnreturnedCallsQuery, OUTCOME_CODES_QUERY } from './callQueries';

test('every call query has an index', () => {
  const definitions = [
    OUTCOME_CODES_QUERY,
    createRecentCallsQuery('user'),
    createRecentCallsQuery('user', 'missed'),
    createUnreturnedCallsQuery('user'),
  ];

  expect(definitions.filter((definition) => !hasIndexFor(definition))).toEqual([]);
});
