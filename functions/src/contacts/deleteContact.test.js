import { createContactFixture } from '../../../tests/support/createContactFixture.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();
const createFixture = async () => createContactFixture(await backend.createWorkspace());

test.each([
  [600, 'conversations'],
  [60, 'tickets'],
  [50, 'calls'],
  [2, 'calendarItems'],
])('unlinks and keeps %i %s', async (count, collectionName) => {
  const { admin, runOperationAs, createContact, storeDocuments, listDocuments } = await createFixture();
  const contactId = await createContact();
  await storeDocuments(collectionName, count, () => ({ contactId }));

  await runOperationAs(admin, 'deleteContact', { contactId });

  expect((await listDocuments(collectionName)).map((record) => record.contactId)).toEqual(Array(count).fill(null));
});

test.each(['contactNotes', 'contactAddresses', 'searchEntries'])(
  'leaves no %s of the contact',
  async (collectionName) => {
    const { admin, runOperationAs, createConversation, storeDocuments, listDocuments } = await createFixture();
    const { contactId } = await createConversation();
    await storeDocuments('contactNotes', 1, () => ({ contactId }));

    await runOperationAs(admin, 'deleteContact', { contactId });

    expect(await listDocuments(collectionName)).toEqual([]);
  },
);

test("a deleted contact's next message arrives in the same conversation, with a new contact", async () => {
  const { admin, runOperationAs, createConversation, receiveMessage, runPendingJobs, listDocuments } =
    await createFixture();
  const { id, contactId, customer } = await createConversation();
  await runOperationAs(admin, 'deleteContact', { contactId });

  await receiveMessage({ ...customer, body: 'Hello again' });
  await runPendingJobs();

  const [newContact] = await listDocuments('contacts');
  expect(await listDocuments('conversations')).toMatchObject([{ id, contactId: newContact.id, unread: 2 }]);
});

test('deleting a company clears it on its contacts', async () => {
  const { admin, runOperationAs, createCompany, createContact, readContact } = await createFixture();
  const companyId = await createCompany();
  const contactId = await createContact({ companyId });

  await runOperationAs(admin, 'deleteCompany', { companyId });

  expect(await readContact(contactId)).toMatchObject({ companyId: null, companyName: '' });
});
