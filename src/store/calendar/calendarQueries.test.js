import { hasIndexFor } from '../../../tests/support/hasIndexFor';
import {
  createChangedItemsQuery,
  createDayRangeQuery,
  createOpenTasksQuery,
  createUpcomingItemsQuery,
} from './calendarQueries';

test.each([
  createDayRangeQuery('agent', [{ start: 0, end: 1 }]),
  createOpenTasksQuery('agent', 0),
  createUpcomingItemsQuery('agent', 0),
  createChangedItemsQuery('agent'),
])('the query with filters $filters has an index', (definition) => {
  expect(hasIndexFor(definition)).toBe(true);
});
