import { TIMELINE_KINDS } from '@dostika/domain/timeline';

import { hasIndexFor } from '../../../tests/support/hasIndexFor';
import { createCompanyContactsQuery } from './contactQueries';
import { createTimelineQuery } from './timelineEntries';

test("the list of a company's contacts has an index", () => {
  expect(hasIndexFor(createCompanyContactsQuery('one'))).toBe(true);
});

test.each(TIMELINE_KINDS)('the timeline source %s has an index', (kind) => {
  expect(hasIndexFor(createTimelineQuery(kind, 'one'))).toBe(true);
});
