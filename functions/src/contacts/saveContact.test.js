import { addTestChannel } from '../../../tests/support/addTestChannel.js';
import { createContactFixture } from '../../../tests/support/createContactFixture.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();
const createFixture = async () => createContactFixture(await backend.createWorkspace());
const PHONE = { number: '0555 111 22 33', country: 'TR' };
const WA_ID = '905551112233';

test('stores each phone once, in E.164', async () => {
  const { createContact, readContact } = await createFixture();

  const contactId = await createContact({
    phones: [PHONE, { number: '5551112233' }, { number: '0151 23456789', country: 'DE' }],
  });

  expect((await readContact(contactId)).phones).toEqual(['+905551112233', '+4915123456789']);
});

test.each([
  [{ phones: [PHONE, { number: '0555 111', country: 'TR' }] }, { reason: 'invalid-phone', field: 'phones.1.number' }],
  [{ phones: [{ ...PHONE, country: 'ZZ' }] }, { reason: 'invalid-phone', field: 'phones.0.number' }],
  [{ emails: ['ece@'] }, { reason: 'invalid-input', field: 'emails.0' }],
  [{ emails: ['ece@example..org'] }, { reason: 'invalid-input', field: 'emails.0' }],
  [{ name: '  ' }, { reason: 'invalid-input', field: 'name' }],
  [{ handles: [] }, { reason: 'invalid-input', field: 'handles' }],
  [{ companyId: 'missing' }, { reason: 'not-found' }],
])('rejects %j', async (fields, details) => {
  const { createContact } = await createFixture();

  await expect(createContact(fields)).rejects.toMatchObject({ details });
});

test('a repeated request creates one contact', async () => {
  const { createContact, listDocuments } = await createFixture();

  await Promise.all([1, 2].map(() => createContact({ contactId: 'same', phones: [PHONE] })));

  expect(await listDocuments('contacts')).toHaveLength(1);
});

test('concurrent edits of different fields are both kept', async () => {
  const { createContact, updateContact, readContact } = await createFixture();
  const contactId = await createContact();

  await Promise.all([updateContact(contactId, { name: 'Ece Demir' }), updateContact(contactId, { tags: ['VIP'] })]);

  expect(await readContact(contactId)).toMatchObject({ name: 'Ece Demir', tags: ['VIP'] });
});

test("a sender's number that fails validation does not block adding another", async () => {
  const { createConversation, updateContact, readContact } = await createFixture();
  const { contactId } = await createConversation({ waId: '9012345' });

  await updateContact(contactId, { phones: [{ number: '+90 12345', country: 'TR' }, PHONE] });

  expect((await readContact(contactId)).phones).toEqual(['+9012345', '+905551112233']);
});

test("a sender's internationalized email does not block adding another", async () => {
  const fixture = await createFixture();
  const { receiveMessage, readConversation } = await addTestChannel(fixture, { type: 'email' });
  await receiveMessage({ email: 'info@müller.example' });
  const { contactId } = await readConversation();

  await fixture.updateContact(contactId, {
    emails: [...(await fixture.readContact(contactId)).emails, 'jo@example.org'],
  });

  expect((await fixture.readContact(contactId)).emails).toEqual(['info@müller.example', 'jo@example.org']);
});

test('a message from a saved phone joins that contact', async () => {
  const { createContact, createConversation } = await createFixture();
  const contactId = await createContact({ phones: [PHONE] });

  expect(await createConversation({ waId: WA_ID })).toMatchObject({ contactId, contactName: 'Ece Kaya' });
});

test('a shared phone that the first contact gives up matches the second', async () => {
  const { createContact, updateContact, createConversation } = await createFixture();
  const firstId = await createContact({ phones: [PHONE] });
  const secondId = await createContact({ phones: [PHONE] });

  await updateContact(firstId, { phones: [] });

  expect(await createConversation({ waId: WA_ID })).toMatchObject({ contactId: secondId });
});

test('a rename reaches conversations, tickets and search', async () => {
  const { agent, runOperationAs, createConversation, updateContact, runPendingJobs, searchWorkspace } =
    await createFixture();
  const { contactId } = await createConversation();
  await runOperationAs(agent, 'createTicket', { subject: 'Late delivery', contactId });

  await updateContact(contactId, { name: 'Elif Demir' });
  await runPendingJobs();

  expect(await searchWorkspace('demir')).toMatchObject({
    contacts: [{ name: 'Elif Demir' }],
    tickets: [{ contactName: 'Elif Demir' }],
    conversations: [{ contactName: 'Elif Demir' }],
  });
});

test("a company's rename reaches its contacts", async () => {
  const { agent, runOperationAs, createCompany, createContact, runPendingJobs, searchWorkspace } =
    await createFixture();
  const companyId = await createCompany();
  await createContact({ companyId });

  await runOperationAs(agent, 'updateCompany', { companyId, changes: { name: 'Ege Otel' } });
  await runPendingJobs();

  expect(await searchWorkspace('otel')).toMatchObject({
    companies: [{ id: companyId }],
    contacts: [{ companyName: 'Ege Otel' }],
  });
});

test("a company's rename keeps its domain", async () => {
  const { agent, runOperationAs, createCompany, readDocument } = await createFixture();
  const companyId = await createCompany({ domain: 'marmara.example' });

  await runOperationAs(agent, 'updateCompany', { companyId, changes: { name: 'Ege Otel' } });

  expect(await readDocument(`companies/${companyId}`)).toMatchObject({ domain: 'marmara.example' });
});

test('stores the domain of a pasted web address', async () => {
  const { createCompany, readDocument } = await createFixture();

  const companyId = await createCompany({ domain: 'https://www.Marmara.example/about' });

  expect(await readDocument(`companies/${companyId}`)).toMatchObject({ domain: 'marmara.example' });
});
