import { createContactFixture } from '../../../tests/support/createContactFixture.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();

async function createFixture() {
  const fixture = createContactFixture(await backend.createWorkspace());
  const contactId = await fixture.createContact({ name: 'Ece Kaya', emails: ['ece@example.org'], tags: ['VIP'] });
  const { contactId: duplicateId } = await fixture.createConversation({ name: 'Ece K.', waId: '905551112233' });
  const mergeContacts = (input) =>
    fixture.runOperationAs(fixture.supervisor, 'mergeContacts', { contactId, duplicateId, ...input });
  return { ...fixture, contactId, duplicateId, mergeContacts };
}

test('a contact cannot be merged with itself', async () => {
  const { contactId, mergeContacts } = await createFixture();

  await expect(mergeContacts({ duplicateId: contactId })).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('one contact remains, with every address', async () => {
  const { mergeContacts, listDocuments } = await createFixture();

  await mergeContacts();

  expect(await listDocuments('contacts')).toMatchObject([
    {
      name: 'Ece Kaya',
      emails: ['ece@example.org'],
      phones: ['+905551112233'],
      handles: expect.arrayContaining([expect.objectContaining({ channel: 'whatsapp' })]),
    },
  ]);
});

test("the duplicate's name can be kept", async () => {
  const { contactId, mergeContacts, readContact } = await createFixture();

  await mergeContacts({ isDuplicatePrimary: true });

  expect(await readContact(contactId)).toMatchObject({ name: 'Ece K.' });
});

test.each(['conversations', 'tickets', 'calls', 'calendarItems', 'contactNotes'])(
  "moves the duplicate's %s",
  async (collectionName) => {
    const { contactId, duplicateId, mergeContacts, storeDocuments, readDocument } = await createFixture();
    await storeDocuments(collectionName, 1, () => ({ contactId: duplicateId }));

    await mergeContacts();

    expect(await readDocument(`${collectionName}/${collectionName}-0`)).toMatchObject({ contactId });
  },
);

test("a call from the duplicate's phone is matched to the remaining contact", async () => {
  const { agent, contactId, mergeContacts, runOperationAs } = await createFixture();

  await mergeContacts();

  expect(await runOperationAs(agent, 'getCallerDetails', { number: '+905551112233' })).toMatchObject({ contactId });
});

test("a call that is saved later under the duplicate's id is in the timeline", async () => {
  const { agent, contactId, duplicateId, mergeContacts, storeDocuments, runOperationAs } = await createFixture();
  await mergeContacts();
  await storeDocuments('calls', 1, () => ({ contactId: duplicateId, status: 'ended', startedAt: 1000 }));

  const { entries } = await runOperationAs(agent, 'listTimelineEntries', { contactId, kind: 'call' });

  expect(entries).toMatchObject([{ id: 'calls-0' }]);
});

test('the job of an interrupted merge follows a later merge', async () => {
  const { contactId, duplicateId, mergeContacts, createContact, storeDocuments, runPendingJobs, listDocuments } =
    await createFixture();
  const finalId = await createContact();
  await mergeContacts();
  await mergeContacts({ contactId: finalId, duplicateId: contactId });
  await storeDocuments('contactNotes', 1, () => ({ contactId: duplicateId }));

  await runPendingJobs();

  expect(await listDocuments('contactNotes')).toMatchObject([{ contactId: finalId }]);
});

test('a repeated request changes nothing', async () => {
  const { mergeContacts, listDocuments } = await createFixture();
  await mergeContacts();
  const expectedContacts = await listDocuments('contacts');

  await mergeContacts();

  expect(await listDocuments('contacts')).toEqual(expectedContacts);
});

test('a merge that cannot keep every address is refused', async () => {
  const { duplicateId, mergeContacts, updateContact } = await createFixture();
  await updateContact(duplicateId, { emails: Array.from({ length: 10 }, (_, index) => `ece${index}@example.org`) });

  await expect(mergeContacts()).rejects.toMatchObject({ details: { reason: 'merge-too-large' } });
});
