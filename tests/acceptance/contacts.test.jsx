import { screen, waitFor } from '@testing-library/react-native';

import { createWorkspace } from '../support/app/devBackend';
import { holdNextRequest } from '../support/app/network';
import { launchSignedIn } from '../support/app/phone';
import { fillField, pressControl } from '../support/app/userActions';
import { createContactFixture } from '../support/createContactFixture';

async function openContact({ memberName = 'agent', noteAuthorName } = {}) {
  const fixture = createContactFixture(await createWorkspace());
  const contactId = await fixture.createContact({ name: 'Ece Kaya' });
  if (noteAuthorName) {
    const note = {
      contactId,
      authorId: fixture[noteAuthorName].id,
      body: 'Call after 16:00',
      createdAt: 1000,
      updatedAt: 1000,
    };
    await fixture.storeDocuments('contactNotes', 1, () => note);
  }
  const phone = await launchSignedIn(fixture[memberName]);
  await pressControl('Contacts', 'tab');
  await pressControl('Ece Kaya');
  return { ...fixture, contactId, phone };
}

test('acceptance 12: a contact with a national number is stored in E.164 and found by global search', async () => {
  const { agent, listDocuments } = await createWorkspace();
  await launchSignedIn(agent);
  await pressControl('Contacts', 'tab');

  await pressControl('Create contact');
  await fillField('Name', 'Ece Kaya');
  await fillField('Phone', '0555 111 22 33');
  await pressControl('Save');
  await screen.findByRole('heading', { name: 'Ece Kaya' });
  await pressControl('Back');
  await pressControl('Search');
  await fillField('Search everything', '0555 111 22 33');

  expect(await listDocuments('contacts')).toMatchObject([{ phones: ['+905551112233'] }]);
  expect(await screen.findByRole('button', { name: 'Ece Kaya' })).toHaveTextContent(/\+90 555 111 22 33/);
});

test('an invalid phone and email each show a field error', async () => {
  await openContact();
  await pressControl('Edit');

  await fillField('Phone', '0555 111');
  await fillField('Email', 'ece@');
  await pressControl('Save');

  expect(await screen.findByText('Enter a valid phone number for this country.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a valid email address.')).toBeOnTheScreen();
});

test('a number of the chosen country that another contact has shows a warning', async () => {
  const { createContact } = await openContact();
  await createContact({ name: 'Jonas Weber', phones: [{ number: '+4915123456789' }] });
  await pressControl('Edit');

  await pressControl(/^Country/);
  await fillField('Search by country or code', 'germ');
  await pressControl('Germany', 'radio');
  await fillField('Phone', '0151 23456789');

  expect(await screen.findByText('Jonas Weber already has this number.')).toBeOnTheScreen();
});

test("saving keeps a teammate's change to another field", async () => {
  const { contactId, updateContact, readContact } = await openContact();
  await pressControl('Edit');
  await fillField('Tags', 'VIP');
  await updateContact(contactId, { name: 'Ece Demir' });

  await pressControl('Save');
  await screen.findByRole('heading', { name: 'Ece Demir' });

  expect(await readContact(contactId)).toMatchObject({ name: 'Ece Demir', tags: ['VIP'] });
});

test("a company created in the contact form shows that contact's history", async () => {
  await openContact({ noteAuthorName: 'otherAgent' });
  await pressControl('Edit');

  await pressControl('Company: No company');
  await fillField('Search, or type a new name', 'Ege Otel');
  await pressControl('Create “Ege Otel”');
  await screen.findByRole('button', { name: 'Company: Ege Otel' });
  await pressControl('Save');
  await screen.findByRole('heading', { name: 'Ece Kaya' });
  await pressControl('Ege Otel');

  expect(await screen.findByText('Ece Kaya · Note by Bora Agent')).toBeOnTheScreen();
});

test('a note written offline is stored on reconnect', async () => {
  const { phone, agent, listDocuments } = await openContact();
  await phone.setOnline(false);
  await pressControl('Note');
  await fillField('Note', 'Call after 16:00');
  await pressControl('Save');
  await screen.findByText('Waiting to be sent');

  await phone.setOnline(true);
  await screen.findByText('Note by Ada Agent');

  expect(await listDocuments('contactNotes')).toMatchObject([{ authorId: agent.id, body: 'Call after 16:00' }]);
});

test('the author edits a note', async () => {
  const { listDocuments } = await openContact({ noteAuthorName: 'agent' });

  await pressControl('Call after 16:00');
  await pressControl('Edit note');
  await fillField('Note', 'Call after 17:00');
  await pressControl('Save');

  expect(await screen.findByText('Call after 17:00')).toBeOnTheScreen();
  await waitFor(async () => expect(await listDocuments('contactNotes')).toMatchObject([{ body: 'Call after 17:00' }]));
});

test('the author deletes a note', async () => {
  const { listDocuments } = await openContact({ noteAuthorName: 'agent' });

  await pressControl('Call after 16:00');
  await pressControl('Delete note');
  await pressControl('Delete');

  await waitFor(async () => expect(await listDocuments('contactNotes')).toEqual([]));
  expect(await screen.findByText('Nothing here yet.')).toBeOnTheScreen();
});

test('an admin deletes a contact', async () => {
  await openContact({ memberName: 'admin' });

  await pressControl('More options');
  await pressControl('Delete contact');
  await pressControl('Delete');

  expect(await screen.findByText('No contacts yet')).toBeOnTheScreen();
});

test('a confirmed deletion cannot be cancelled', async () => {
  await openContact({ memberName: 'admin' });
  holdNextRequest('deleteContact');
  await pressControl('More options');
  await pressControl('Delete contact');

  await pressControl('Delete');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled());
});

test("Message opens the contact's open conversation", async () => {
  const { agent, createConversation } = await createWorkspace();
  await createConversation({ name: 'Elif Şahin', assignee: agent });
  await launchSignedIn(agent);
  await screen.findByText('Where is my order?');
  await pressControl('Contacts', 'tab');
  await pressControl('Elif Şahin');

  await pressControl('Message');

  expect(await screen.findByRole('article', { name: 'Where is my order?' })).toBeOnTheScreen();
});
