import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { callDevConsole, createWorkspace } from '../support/app/devBackend';
import { launchEmptyWorkspace } from '../support/app/launchEmptyWorkspace';
import { openFromMore } from '../support/app/openFromMore';
import { launchSignedIn } from '../support/app/phone';
import { chooseInSheet } from '../support/app/sheetActions';
import { fillField, fireWhenPresent, pressControl } from '../support/app/userActions';

async function openNewTemplate() {
  const workspace = await createWorkspace();
  await launchSignedIn(workspace.admin);
  await openFromMore('Templates');
  await pressControl('New template');
  await fillField('Name', 'offer');
  return workspace;
}

async function choosePhoto({ adapters }, name) {
  const uri = adapters.attachmentFiles.controls.createUri(Buffer.from(name), 'image/jpeg');
  adapters.mediaPicker.controls.selectFiles([{ uri, name, mime: 'image/jpeg' }]);
  await fireWhenPresent(() => screen.getAllByLabelText(/Choose a file$/)[0], 'press');
  await screen.findByText(name);
}

async function submitForApproval(languageName) {
  await pressControl('Submit for approval');
  await screen.findByText(`${languageName} · In review`);
}

test('acceptance 9: the fourth button is refused with the limit', async () => {
  await openNewTemplate();
  for (const typeName of ['Quick reply', 'Link', 'Phone call']) {
    await chooseInSheet(() => pressControl('Add button'), typeName);
  }

  await pressControl('Add button');

  expect(await screen.findByText(/The limit is 3 buttons/)).toBeOnTheScreen();
  expect(screen.getAllByLabelText('Button text')).toHaveLength(3);
});

test('a missing sample is reported at its field until it is typed, and then appears in the preview', async () => {
  await openNewTemplate();
  await fillField('Message', 'Hello {{1}}, welcome.');
  await pressControl('Submit for approval');
  await screen.findByText('WhatsApp needs a sample to review this.');

  await fillField('Sample for {{1}}', 'Ece');

  await waitFor(() => expect(screen.queryAllByRole('alert').length).toBe(0));
  expect(screen.getByLabelText('Preview')).toHaveTextContent('Hello Ece, welcome.');
});

test('removing a card keeps the texts and samples of the others', async () => {
  const { listDocuments } = await openNewTemplate();
  await pressControl('Carousel', 'tab');
  await pressControl('Add card');
  for (const number of [1, 2, 3]) {
    const card = within(await screen.findByLabelText(`Card ${number}`));
    fireEvent.changeText(card.getByLabelText('Card text'), `Towel ${number} costs {{1}}.`);
    await fireWhenPresent(() => card.getByLabelText('Sample for {{1}}'), 'changeText', `€${number}`);
  }

  await pressControl('Remove: Card 1');
  await pressControl('Save draft');
  await screen.findByText('English · Draft');

  const [{ languages }] = await listDocuments('templates');
  expect(languages[0].draft.cards).toMatchObject([
    { body: 'Towel 2 costs {{1}}.', bodySamples: ['€2'] },
    { body: 'Towel 3 costs {{1}}.', bodySamples: ['€3'] },
  ]);
});

test('Meta’s refusal is shown, and the draft is in the list', async () => {
  const { channel } = await openNewTemplate();
  const fault = { errorCode: 100, message: 'Too many templates.' };
  await callDevConsole('/api/meta-faults', { externalAccountId: channel.businessAccountId, fault });
  await fillField('Message', 'Our sale starts today.');

  await pressControl('Submit for approval');
  await screen.findByText(/Too many templates/);
  await pressControl('Back');

  expect(await screen.findByText('English · Draft')).toBeOnTheScreen();
});

test('an empty workspace connects WhatsApp, has a carousel approved in two languages and sends it', async () => {
  const { phone, business } = await launchEmptyWorkspace();
  await pressControl('Connect a channel');
  await pressControl('WhatsApp');
  await pressControl('Connect');

  await pressControl('Templates');
  await pressControl('New template');
  await fillField('Name', 'towels');
  await pressControl('Carousel', 'tab');
  await fillField('Message', 'Our new towels are here.');
  await choosePhoto(phone, 'indigo.jpg');
  await choosePhoto(phone, 'coral.jpg');
  screen.getAllByLabelText('Button text').forEach((field) => fireEvent.changeText(field, 'Order'));
  await submitForApproval('English');
  await pressControl('Add language');
  await pressControl('Türkçe', 'radio');
  await fillField('Message', 'Yeni havlularımız geldi.');
  await submitForApproval('Türkçe');

  await callDevConsole('/api/template-reviews', { accountId: business.businessAccountId });
  await screen.findByText('Türkçe · Approved');

  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('New conversation');
  await fillField('Or type a WhatsApp number', '0555 111 22 33');
  await pressControl('Choose a template');
  await pressControl('Towels');
  await pressControl('Türkçe');
  await choosePhoto(phone, 'indigo.jpg');
  await choosePhoto(phone, 'coral.jpg');
  await pressControl(/^Send to/);

  const template = {
    name: 'towels',
    language: { code: 'tr' },
    components: [{ type: 'carousel', cards: [{ card_index: 0 }, { card_index: 1 }] }],
  };
  await waitFor(async () =>
    expect(await callDevConsole(`/api/accepted-messages/${business.numbers[0].id}`)).toMatchObject([
      { body: { to: '+905551112233', template } },
    ]),
  );
});
