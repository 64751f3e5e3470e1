import { createWhatsappWebhook } from '../../../dev/servers/meta/whatsappPayloads.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';
import { getContactAddressRef, getContactRef } from '../database/references.js';

const backend = setUpBackend();

async function storeContact(workspaceRef, { name, phone }) {
  await getContactRef(workspaceRef, 'known').set({ name, phones: [phone], emails: [], handles: [], tags: [] });
  await getContactAddressRef(workspaceRef, ['phone', phone]).set({ contactId: 'known' });
}

test('creates a contact with the profile name and the phone in E.164', async () => {
  const { createConversation, readDocument } = await backend.createWorkspace();

  const { contactId } = await createConversation({ name: 'İpek Işık', waId: '905551112233' });

  expect(await readDocument(`contacts/${contactId}`)).toMatchObject({ name: 'İpek Işık', phones: ['+905551112233'] });
});

test('creates a contact without phones for a business-scoped id', async () => {
  const { receiveMessage, listDocuments } = await backend.createWorkspace();

  await receiveMessage({ name: 'Ece', userId: 'TR.1001', body: 'Hello' });

  expect(await listDocuments('contacts')).toMatchObject([
    { phones: [], handles: [{ channel: 'whatsapp', externalId: 'TR.1001' }] },
  ]);
});

test.each([
  ['905551112233', '+905551112233'],
  ['5215512345678', '+525512345678'],
  ['553188887777', '+5531988887777'],
])('matches the sender %s to the contact with phone %s', async (waId, phone) => {
  const { workspaceRef, createConversation } = await backend.createWorkspace();
  await storeContact(workspaceRef, { name: 'Stored Name', phone });

  expect(await createConversation({ waId })).toMatchObject({ contactId: 'known', contactName: 'Stored Name' });
});

test('keeps the conversation when a later message has only the business-scoped id', async () => {
  const { createConversation, receiveMessage } = await backend.createWorkspace();
  const { id } = await createConversation({ userId: 'TR.1001' });

  expect(await receiveMessage({ userId: 'TR.1001', body: 'Hello' })).toMatchObject({ conversationId: id });
});

test('a changed number becomes the address of the same conversation', async () => {
  const { createConversation, receiveMessage, listDocuments } = await backend.createWorkspace();
  const { id, customer } = await createConversation();
  const content = { type: 'system', system: { type: 'user_changed_number', wa_id: '905559998877' } };

  await receiveMessage({ ...customer, content });
  await receiveMessage({ waId: '905559998877', body: 'This is my new number' });

  expect(await listDocuments('conversations')).toMatchObject([{ id, recipientAddress: '+905559998877', unread: 2 }]);
});

test("the next owner of a customer's former number gets another contact", async () => {
  const { createConversation, receiveMessage, runPendingJobs, readDocument } = await backend.createWorkspace();
  const { contactId, customer } = await createConversation();
  const content = { type: 'system', system: { type: 'user_changed_number', wa_id: '905559998877' } };
  await receiveMessage({ ...customer, content });
  await runPendingJobs();

  const { conversationId } = await receiveMessage({ waId: customer.waId, name: 'Cem Ak', body: 'Hello' });

  expect(await readDocument(`conversations/${conversationId}`)).toMatchObject({ contactName: 'Cem Ak' });
  expect(await readDocument(`contacts/${contactId}`)).toMatchObject({ phones: ['+905559998877'] });
});

describe('after a number change that replaces the business-scoped id', () => {
  const FORMER_IDS = { waId: '905551112233', userId: 'TR.1001' };

  function deliverIdNotice({ channel }) {
    const system = { type: 'user_changed_user_id', previous_user_id: FORMER_IDS.userId, user_id: 'TR.2002' };
    const value = { messages: [{ id: 'wamid.notice', type: 'system', system }] };
    return backend.fakeMeta.deliverWebhook(createWhatsappWebhook(channel, [value], 'messages'));
  }

  function deliverUpdate({ channel }) {
    const update = { wa_id: '905559998877', user_id: { previous: FORMER_IDS.userId, current: 'TR.2002' } };
    const value = { user_id_update: [update] };
    return backend.fakeMeta.deliverWebhook(createWhatsappWebhook(channel, [value], 'user_id_update'));
  }

  function deliverNumberNotice({ receiveMessage }) {
    const content = { type: 'system', system: { type: 'user_changed_number', wa_id: '905559998877' } };
    return receiveMessage({ ...FORMER_IDS, content, at: Date.now() - 5000 });
  }

  async function changeNumber(deliverChange) {
    const workspace = await backend.createWorkspace();
    const conversation = await workspace.createConversation({ ...FORMER_IDS, at: Date.now() - 120000 });
    await deliverChange(workspace);
    await workspace.runPendingJobs();
    return { ...workspace, conversation };
  }

  test.each([
    ['a system message', deliverIdNotice],
    ['a user id update', deliverUpdate],
  ])("in %s, the number's next owner gets another conversation", async (description, deliverChange) => {
    const { conversation, receiveMessage } = await changeNumber(deliverChange);

    const { conversationId } = await receiveMessage({ waId: FORMER_IDS.waId, body: 'Hello' });

    expect(conversationId).not.toBe(conversation.id);
  });

  test('a customer who had hidden their number does not share a conversation with its next owner', async () => {
    const { conversation, receiveMessage } = await changeNumber(async (workspace) => {
      await workspace.receiveMessage({ userId: FORMER_IDS.userId, body: 'Hello' });
      await deliverUpdate(workspace);
    });

    const { conversationId } = await receiveMessage({ waId: FORMER_IDS.waId, body: 'Hello' });

    expect(conversationId).not.toBe(conversation.id);
  });

  test('a delayed message does not link the former number again', async () => {
    const { conversation, receiveMessage, readDocument } = await changeNumber(deliverUpdate);
    await receiveMessage({ ...FORMER_IDS, body: 'Delayed', at: Date.now() - 60000 });

    const { conversationId } = await receiveMessage({ waId: FORMER_IDS.waId, body: 'Hello' });

    expect((await readDocument(`conversations/${conversationId}`)).contactId).not.toBe(conversation.contactId);
  });

  test.each([
    ['an update and an id notice', deliverUpdate, deliverIdNotice],
    ['a number notice and an id notice', deliverNumberNotice, deliverIdNotice],
    ['an id notice and an earlier number notice', deliverIdNotice, deliverNumberNotice],
  ])('%s leave the contact with the new number', async (description, deliverFirst, deliverSecond) => {
    const workspace = await changeNumber(deliverFirst);

    await deliverSecond(workspace);
    await workspace.runPendingJobs();

    expect(await workspace.listDocuments('contacts')).toMatchObject([{ phones: ['+905559998877'] }]);
  });
});

test('a user id update links the new id to the conversation', async () => {
  const { channel, receiveMessage } = await backend.createWorkspace();
  const { conversationId } = await receiveMessage({ userId: 'TR.1001', body: 'Hello' });
  const value = { user_id_update: [{ user_id: { previous: 'TR.1001', current: 'TR.2002' } }] };

  await backend.fakeMeta.deliverWebhook(createWhatsappWebhook(channel, [value], 'user_id_update'));

  expect(await receiveMessage({ userId: 'TR.2002', body: 'Hello again' })).toMatchObject({ conversationId });
});

test('records a marketing opt-out', async () => {
  const { channel, createConversation, readDocument } = await backend.createWorkspace();
  const { id, customer } = await createConversation();
  const value = { user_preferences: [{ wa_id: customer.waId, category: 'marketing_messages', value: 'stop' }] };

  await backend.fakeMeta.deliverWebhook(createWhatsappWebhook(channel, [value], 'user_preferences'));

  expect(await readDocument(`conversations/${id}`)).toMatchObject({ hasStoppedMarketing: true });
});

test("a group message stays out of its sender's direct conversation", async () => {
  const { createConversation, receiveMessage } = await backend.createWorkspace();
  const { id, customer } = await createConversation();

  const { conversationId } = await receiveMessage({ ...customer, groupId: 'group@g.us', body: 'Hello all' });

  expect(conversationId).not.toBe(id);
});

test("a group's messages carry their senders' names", async () => {
  const { receiveMessage, listMessages } = await backend.createWorkspace();

  await receiveMessage({ name: 'Murat', waId: '905551110001', groupId: 'group@g.us', body: 'First' });
  const { conversationId } = await receiveMessage({
    name: 'Zeynep',
    userId: 'TR.7',
    groupId: 'group@g.us',
    body: 'Second',
  });

  expect((await listMessages(conversationId)).map(({ senderName }) => senderName)).toEqual(['Murat', 'Zeynep']);
});
