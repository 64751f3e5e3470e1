import { screen } from '@testing-library/react-native';

import { addTestChannel } from '../support/addTestChannel';
import { callDevConsole, createWorkspace } from '../support/app/devBackend';
import { launchSignedIn } from '../support/app/phone';
import { fillField, pressControl } from '../support/app/userActions';
import { waitUntil } from '../support/waitUntil';

async function createMailbox() {
  const fixture = await addTestChannel(await createWorkspace(), { type: 'email' });
  const isOwnMail = ({ headers }) => headers.from.includes(fixture.channel.externalAccountId);
  return {
    ...fixture,
    waitForSentMail: () => waitUntil(async () => (await callDevConsole('/api/sent-mails')).find(isOwnMail)),
  };
}

async function openEmailThread(mail) {
  const fixture = await createMailbox();
  await fixture.receiveMessage({ mail: { subject: 'Invoice', ...mail } });
  await fixture.takeOverConversation();
  const phone = await launchSignedIn(fixture.agent);
  await pressControl('Derya Koç');
  return { ...fixture, phone };
}

test('a formatted reply reaches the sender and the copied addresses', async () => {
  const { waitForSentMail } = await openEmailThread({ cc: 'cem@example.org' });
  await pressControl('Reply by email');
  await fillField('Write your email', 'Attached');
  await pressControl('Bold');

  await pressControl('Send');

  expect(await waitForSentMail()).toMatchObject({
    recipients: ['derya@example.org', 'cem@example.org'],
    subject: 'Re: Invoice',
    html: expect.stringContaining('<b>Attached</b>'),
    text: '*Attached*',
  });
});

test('a draft keeps its formatting after the editor is closed', async () => {
  await openEmailThread();
  await pressControl('Reply by email');
  await fillField('Write your email', 'Later');
  await pressControl('Italic');
  await pressControl('Back');

  await pressControl('Later');

  expect(await screen.findByLabelText('Write your email')).toHaveDisplayValue('<i>Later</i>');
});

test('leaving the editor during a send keeps its headers out of the next reply', async () => {
  const { phone, waitForSentMail } = await openEmailThread();
  const { keyValueStorage } = phone.adapters;
  const { setItem } = keyValueStorage;
  await pressControl('Reply by email');
  await fillField('Write your email', 'Attached');
  keyValueStorage.setItem = async (key, value) => {
    if (key.includes('outbox')) {
      await waitUntil(() => !screen.queryByLabelText('Write your email', { includeHiddenElements: true }));
    }
    return setItem(key, value);
  };

  await pressControl('Send');
  await pressControl('Back');
  await waitForSentMail();

  expect((await keyValueStorage.getAllKeys()).filter((key) => key.includes('emails/'))).toEqual([]);
});

test('a slash inserts a saved reply after formatted text', async () => {
  const { supervisor, runOperationAs } = await openEmailThread();
  await runOperationAs(supervisor, 'saveSavedReply', { replyId: 'one', shortcut: 'thanks', body: 'Thank you' });
  await pressControl('Reply by email');

  await fillField('Write your email', '<b>Hello</b> /tha');
  await pressControl('/thanks');

  expect(screen.getByLabelText('Write your email')).toHaveDisplayValue('<b>Hello</b> Thank you');
});

test('a translated draft keeps its formatting', async () => {
  await openEmailThread();
  await pressControl('Reply by email');
  await fillField('Write your email', 'It ships <b>today</b>');

  await pressControl('Attach');
  await pressControl('Translate');
  await pressControl('Replace my message');

  expect(await screen.findByLabelText('Write your email')).toHaveDisplayValue('[Translated] It ships <b>today</b>');
});

test('a new email to a contact needs a subject, and then starts a conversation', async () => {
  const { agent, runOperationAs, waitForSentMail } = await createMailbox();
  await runOperationAs(agent, 'createContact', { name: 'Cem Ak', emails: ['cem@example.org'] });
  await launchSignedIn(agent);
  await pressControl('Contacts', 'tab');
  await pressControl(/Cem Ak/);
  await pressControl('Email cem@example.org');
  await fillField('Write your email', 'Our offer');
  await pressControl('Send');
  await screen.findByText('This field is required.');

  await fillField('Subject', 'Prices');
  await pressControl('Send');

  expect(await screen.findByText(/Our offer/)).toBeOnTheScreen();
  expect(await waitForSentMail()).toMatchObject({ recipients: ['cem@example.org'], subject: 'Prices' });
});

test('remote images are blocked until the user asks for them', async () => {
  await openEmailThread({ html: '<img src="https://tracker.example/pixel.png">' });
  await pressControl('Open full email');
  expect(await screen.findByLabelText('Email content')).toHaveTextContent(/img-src data:"/);

  await pressControl('Show images');

  expect(screen.getByLabelText('Email content')).toHaveTextContent(/img-src data: https:"/);
});

test('script in a subject or body does not reach the viewer', async () => {
  const markup = '<script>alert(1)</script>';
  await openEmailThread({ subject: markup, html: `<p>Hello</p>${markup}` });

  await pressControl('Open full email');

  expect(await screen.findByLabelText('Email content')).not.toHaveTextContent(/alert/);
  expect(screen.getByText(markup)).toBeOnTheScreen();
});

test('offline, an email shows its text', async () => {
  const { phone } = await openEmailThread({ html: '<p>Hello</p>' });
  await screen.findByText('Open full email');
  await phone.setOnline(false);

  await pressControl('Open full email');

  expect(await screen.findByText(/This is its plain text/)).toBeOnTheScreen();
  expect(screen.getByText('Where is my order?')).toBeOnTheScreen();
});
