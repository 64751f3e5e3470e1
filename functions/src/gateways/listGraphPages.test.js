import { listGraphPages } from './listGraphPages.js';

const CONTINUED_PAGING = { next: 'https://graph.example/next', cursors: { after: 'cursor' } };

function listPages(sendRequest) {
  return listGraphPages({ sendRequest }, { pathSegments: ['1', 'message_templates'] });
}

test('continues after an empty page that has a next one', async () => {
  const items = await listPages(({ query }) =>
    query.after ? { data: ['last'] } : { data: [], paging: CONTINUED_PAGING },
  );

  expect(items).toEqual(['last']);
});

test.each([
  ['never ends', CONTINUED_PAGING],
  ['has a next page but no cursor', { next: CONTINUED_PAGING.next }],
])('rejects a list that %s', async (description, paging) => {
  await expect(listPages(() => ({ data: ['item'], paging }))).rejects.toMatchObject({ outcome: 'retryable' });
});
