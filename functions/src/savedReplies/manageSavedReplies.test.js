import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();
const REPLY = { replyId: 'one', shortcut: 'hello', body: 'Hi {contact_name}' };

test('a repeated save stores one reply', async () => {
  const { supervisor, runOperationAs, listDocuments } = await backend.createWorkspace();

  await runOperationAs(supervisor, 'saveSavedReply', REPLY);
  await runOperationAs(supervisor, 'saveSavedReply', REPLY);

  expect(await listDocuments('savedReplies')).toMatchObject([{ id: 'one', shortcut: 'hello' }]);
});

test.each([
  ['a shortcut that differs only in case', { replyId: 'two', shortcut: 'HELLO' }, { reason: 'shortcut-in-use' }],
  ['a shortcut with a space', { shortcut: 'good day' }, { field: 'shortcut' }],
  ['an unknown variable', { body: 'Order {order_id}' }, { field: 'body' }],
])('rejects %s', async (description, fields, details) => {
  const { supervisor, runOperationAs } = await backend.createWorkspace();
  await runOperationAs(supervisor, 'saveSavedReply', REPLY);

  await expect(runOperationAs(supervisor, 'saveSavedReply', { ...REPLY, ...fields })).rejects.toMatchObject({
    details,
  });
});

test('deletes a reply', async () => {
  const { supervisor, runOperationAs, listDocuments } = await backend.createWorkspace();
  await runOperationAs(supervisor, 'saveSavedReply', REPLY);

  await runOperationAs(supervisor, 'deleteSavedReply', { replyId: 'one' });

  expect(await listDocuments('savedReplies')).toEqual([]);
});
