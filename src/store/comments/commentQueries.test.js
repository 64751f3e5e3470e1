import { hasIndexFor } from '../../../tests/support/hasIndexFor';
import { createCommentsQuery } from './commentQueries';

test('the comment lists have an index', () => {
  expect(hasIndexFor(createCommentsQuery(['new']))).toBe(true);
});
