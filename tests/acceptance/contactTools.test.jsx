import { screen, waitFor } from '@testing-library/react-native';

import { createWorkspace } from '../support/app/devBackend';
import { launchSignedIn } from '../support/app/phone';
import { pressControl } from '../support/app/userActions';
import { createContactFixture } from '../support/createContactFixture';

async function openImportMenu(admin) {
  const phone = await launchSignedIn(admin);
  await pressControl('Contacts', 'tab');
  await pressControl('Import or export');
  return phone;
}

async function chooseFile({ adapters: { mediaPicker, attachmentFiles } }, bytes) {
  mediaPicker.controls.selectFiles([
    { name: 'customers.csv', uri: attachmentFiles.controls.createUri(bytes, 'text/csv') },
  ]);
  await pressControl('Choose file');
}

test('an admin maps a column, imports the valid rows and sees why the others were refused', async () => {
  const { admin, listDocuments } = await createWorkspace();
  const phone = await openImportMenu(admin);
  await pressControl('Import contacts');
  await chooseFile(phone, Buffer.from('Name;Hat;Country\nJonas Müller;0151 23456789;Almanya\nAli;9.05551E+11;'));

  await pressControl('Hat');
  await pressControl('Phone', 'radio');
  await pressControl('Preview');
  await pressControl('Start import');
  await screen.findByText('Import finished');

  expect(await screen.findByText(/A spreadsheet shortened this number to 9.05551E\+11/)).toBeOnTheScreen();
  expect(await listDocuments('contacts')).toMatchObject([{ name: 'Jonas Müller', phones: ['+4915123456789'] }]);
});

test('an import pauses offline and can be continued', async () => {
  const phone = await openImportMenu((await createWorkspace()).admin);
  await pressControl('Import contacts');
  await chooseFile(phone, Buffer.from('Name,Phone\nEce,05551112233'));
  await pressControl('Preview');
  await phone.setOnline(false);
  await pressControl('Start import');
  await screen.findByText('Import paused');

  await phone.setOnline(true);
  await pressControl('Continue');
  await screen.findByText('Import finished');

  expect(screen.getByLabelText('Added: 1')).toBeOnTheScreen();
});

test('an admin exports the contacts to the share sheet', async () => {
  const { admin, createContact } = createContactFixture(await createWorkspace());
  await createContact({ name: 'Çağla', phones: [{ number: '+905551112233' }] });
  const { adapters } = await openImportMenu(admin);

  await pressControl('Export contacts');

  await waitFor(async () =>
    expect(String(await adapters.attachmentFiles.controls.listSharedFiles())).toContain(`"Çağla","'+905551112233"`),
  );
});

test("a supervisor merges a duplicate, and the contact shows the duplicate's history", async () => {
  const { supervisor, createContact, createConversation } = createContactFixture(await createWorkspace());
  await createContact({ name: 'Ece Kaya' });
  await createConversation({ name: 'Ece K.', waId: '905551112233', body: 'Is it in stock?' });
  await launchSignedIn(supervisor);
  await pressControl('Contacts', 'tab');
  await pressControl('Ece Kaya');

  await pressControl('More options');
  await pressControl('Merge with a duplicate');
  await pressControl('Ece K.');
  await pressControl('Merge');
  await screen.findByRole('heading', { name: 'Ece Kaya' });

  expect(await screen.findByText(/Is it in stock\?/)).toBeOnTheScreen();
});
