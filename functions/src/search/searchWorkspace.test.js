import { createConversation } from '@dostika/domain/conversationUpdates';
import { encodeFields } from '@dostika/domain/documentCodec';
import { createMessage } from '@dostika/domain/messages';

import { countDocumentReads } from '../../../tests/support/countDocumentReads.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';
import { getConversationRef, getMessageRef } from '../database/references.js';
import { indexMessage } from './indexMessage.js';
import { setSearchEntry } from './searchIndex.js';

const backend = setUpBackend();

async function createSearchFixture() {
  const workspace = await backend.createWorkspace();
  const { services, workspaceRef, agent, runOperationAs } = workspace;

  return {
    ...workspace,
    runAsAgent: (operationName, input) => runOperationAs(agent, operationName, input),
    searchWorkspace: (query, pageCount) => runOperationAs(agent, 'searchWorkspace', { query, pageCount }),
    /** `createRecord(index)` returns `[path, fields]`. */
    storeIndexedRecords(count, createRecord) {
      const batch = services.firestore.batch();
      for (let index = 0; index < count; index += 1) {
        const [path, fields] = createRecord(index);
        const recordRef = services.firestore.doc(`${workspaceRef.path}/${path}`);
        batch.set(recordRef, encodeFields(fields));
        setSearchEntry(batch, workspaceRef, recordRef, fields);
      }
      return batch.commit();
    },
  };
}

function createContactRecord(index, name) {
  return [`contacts/c${index}`, { name, phones: [], emails: [], tags: [], createdAt: index }];
}

function createMessageRecord(index, conversationId, body) {
  return [
    `conversations/${conversationId}/messages/m${index}`,
    createMessage({ conversationId, direction: 'in', body, at: index }),
  ];
}

test('finds a contact that an inbound message created, with its conversation', async () => {
  const fixture = await createSearchFixture();
  const { id, contactId } = await fixture.createConversation({ name: 'İpek Işık', assignee: fixture.otherAgent });

  expect(await fixture.searchWorkspace('isik ip')).toMatchObject({
    contacts: [{ id: contactId }],
    conversations: [{ id }],
  });
});

test.each(['0555 111 22 33', '+90 555 111 22 33', '00905551112233', '2233', 'ece@example.org'])(
  'finds a contact by %s',
  async (query) => {
    const { runAsAgent, searchWorkspace } = await createSearchFixture();
    const { contactId } = await runAsAgent('createContact', {
      name: 'Ece',
      phones: [{ number: '+905551112233' }],
      emails: ['ece@example.org'],
    });

    expect((await searchWorkspace(query)).contacts).toMatchObject([{ id: contactId }]);
  },
);

test('finds a ticket by its number', async () => {
  const { runAsAgent, searchWorkspace } = await createSearchFixture();
  const { ticketId, number } = await runAsAgent('createTicket', { subject: 'Late delivery' });
  await runAsAgent('createTicket', { subject: 'Wrong size' });

  expect((await searchWorkspace(`#${number}`)).tickets).toMatchObject([{ id: ticketId }]);
});

test('distinguishes words that differ after the indexed prefix', async () => {
  const { runAsAgent, searchWorkspace } = await createSearchFixture();
  await runAsAgent('createTicket', { subject: 'Parcel TR12345678901A' });

  expect((await searchWorkspace('TR12345678901B')).tickets).toEqual([]);
});

test('finds the text of an inbound message', async () => {
  const { receiveMessage, runPendingJobs, searchWorkspace } = await createSearchFixture();
  const { conversationId, messageId } = await receiveMessage({ waId: '905551112233', body: 'The zipper is broken' });
  await runPendingJobs();

  expect((await searchWorkspace('brok zip')).conversations).toMatchObject([
    { id: conversationId, matchedMessage: { id: messageId, excerpt: 'The zipper is broken' } },
  ]);
});

test('removes the entry of a message that its sender deleted', async () => {
  const { services, workspaceRef, receiveMessage, runPendingJobs, listDocuments } = await createSearchFixture();
  const ids = await receiveMessage({ waId: '905551112233', body: 'My password' });
  await runPendingJobs();
  await getMessageRef(workspaceRef, ids.conversationId, ids.messageId).update({ type: 'deleted', body: '' });

  await indexMessage({ ...services, workspaceRef }, ids);

  expect(await listDocuments('searchEntries')).toMatchObject([{ collectionName: 'contacts' }]);
});

test('indexes nothing for a message that no longer exists', async () => {
  const { services, workspaceRef, listDocuments } = await createSearchFixture();

  await indexMessage({ ...services, workspaceRef }, { conversationId: 'one', messageId: 'withdrawn' });

  expect(await listDocuments('searchEntries')).toEqual([]);
});

test('returns the newest of 500 matching messages', async () => {
  const fixture = await createSearchFixture();
  const { id } = await fixture.createConversation();
  await fixture.storeIndexedRecords(500, (index) => createMessageRecord(index, id, 'Refund'));

  expect((await fixture.searchWorkspace('refund')).conversations).toMatchObject([{ matchedMessage: { id: 'm499' } }]);
});

test('newer prefix matches do not hide a whole word', async () => {
  const { storeIndexedRecords, searchWorkspace } = await createSearchFixture();
  await storeIndexedRecords(30, (index) => createContactRecord(index, index === 0 ? 'Ali' : 'Alice'));

  expect((await searchWorkspace('ali')).contacts[0].name).toBe('Ali');
});

test('a larger pageCount returns the remaining matches', async () => {
  const { storeIndexedRecords, searchWorkspace } = await createSearchFixture();
  await storeIndexedRecords(12, (index) => createContactRecord(index, 'Alice'));

  expect(await searchWorkspace('alice')).toMatchObject({ hasMore: true });
  expect((await searchWorkspace('alice', 2)).contacts).toHaveLength(12);
});

test.each(['', 'a', '🙂', '__proto__', 'constructor', '`.*[/'])('the query %j finds nothing', async (query) => {
  const { runAsAgent, searchWorkspace } = await createSearchFixture();
  await runAsAgent('createContact', { name: 'Ada' });

  expect(await searchWorkspace(query)).toMatchObject({ contacts: [], tickets: [], conversations: [] });
});

test("does not find another workspace's records", async () => {
  const [ownWorkspace, otherWorkspace] = await Promise.all([createSearchFixture(), createSearchFixture()]);
  await otherWorkspace.runAsAgent('createContact', { name: 'Elif' });

  expect((await ownWorkspace.searchWorkspace('elif')).contacts).toEqual([]);
});

test.each([20, 200])('a search that matches %i records of each kind takes 99 reads', async (count) => {
  const { workspaceRef, storeIndexedRecords, searchWorkspace } = await createSearchFixture();
  const batch = backend.services.firestore.batch();
  for (let index = 0; index < count; index += 1) {
    batch.set(
      getConversationRef(workspaceRef, `v${index}`),
      encodeFields(createConversation({ contactId: `c${index}`, lastMessageAt: index })),
    );
  }
  await Promise.all([
    batch.commit(),
    storeIndexedRecords(count, (index) => createContactRecord(index, 'Linen')),
    storeIndexedRecords(count, (index) => [`companies/k${index}`, { name: 'Linen' }]),
    storeIndexedRecords(count, (index) => [`tickets/t${index}`, { number: index, subject: 'Linen' }]),
    storeIndexedRecords(count, (index) => createMessageRecord(index, `v${index}`, 'Linen')),
  ]);

  expect(await countDocumentReads(() => searchWorkspace('linen'))).toBe(99);
});
