import path from 'node:path';

import omitBatchMembers from './omitBatchMembers.cjs';

const BATCH_PATH = 'tests/batches/appBatch.test.jsx';
const MEMBER_PATH = 'tests/acceptance/outbox.test.jsx';

async function listSelectedPaths(relativePaths) {
  const { filtered } = await omitBatchMembers(relativePaths.map((relativePath) => path.resolve(relativePath)));
  return filtered.map(({ test }) => path.relative(process.cwd(), test));
}

test('a member is omitted when its batch is selected', async () => {
  expect(await listSelectedPaths([BATCH_PATH, MEMBER_PATH])).toEqual([BATCH_PATH]);
});

test('a member runs on its own when only another batch is selected', async () => {
  const relativePaths = ['tests/batches/serverBatch.test.js', MEMBER_PATH];

  expect(await listSelectedPaths(relativePaths)).toEqual(relativePaths);
});

test('a file with a module mock runs outside the batch', async () => {
  const relativePaths = [BATCH_PATH, 'tests/acceptance/productionEntry.test.jsx'];

  expect(await listSelectedPaths(relativePaths)).toEqual(relativePaths);
});
