import { screen } from '@testing-library/react-native';

import { addTestChannel } from '../support/addTestChannel';
import { callDevConsole, createWorkspace } from '../support/app/devBackend';
import { launchSignedIn } from '../support/app/phone';
import { fillField, pressControl, sendReply } from '../support/app/userActions';
import { waitUntil } from '../support/waitUntil';

const HOUR_MS = 60 * 60 * 1000;

async function createInstagramFixture(settings) {
  const fixture = await addTestChannel(await createWorkspace(), { type: 'instagram', ...settings });
  const listSendRequests = () => callDevConsole(`/api/accepted-messages/${fixture.channel.externalAccountId}`);
  return { ...fixture, waitForSendRequest: () => waitUntil(async () => (await listSendRequests())[0]?.body) };
}

describe('an Instagram conversation', () => {
  async function openThread({ hoursAgo = 0, settings } = {}) {
    const fixture = await createInstagramFixture(settings);
    await fixture.receiveMessage({ senderId: '90004821', at: Date.now() - hoursAgo * HOUR_MS });
    await fixture.takeOverConversation();
    await launchSignedIn(fixture.agent);
    await pressControl('Instagram 4821');
    return fixture;
  }

  test('allows a human reply after 24 hours, and says for how long', async () => {
    const { waitForSendRequest } = await openThread({ hoursAgo: 60 });
    await screen.findByText(/You have 4d left/);

    await sendReply('It shipped');

    expect(await waitForSendRequest()).toMatchObject({ tag: 'HUMAN_AGENT', message: { text: 'It shipped' } });
  });

  test('has no composer after 7 days', async () => {
    await openThread({ hoursAgo: 170 });

    expect(await screen.findByText(/over 7 days ago/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });

  test('refuses a text over the byte limit', async () => {
    await openThread();

    await fillField('Message', 'ж'.repeat(501));

    expect(await screen.findByText(/The character limit is 500/)).toBeOnTheScreen();
  });

  test('labels an automatic reply', async () => {
    await openThread({ settings: { greeting: 'Welcome' } });

    expect(await screen.findByText('Automatic · Greeting')).toBeOnTheScreen();
  });
});

describe('the Comments screen', () => {
  async function openComments() {
    const fixture = await createInstagramFixture();
    await fixture.receiveComment({ body: 'How much?' });
    const phone = await launchSignedIn(fixture.agent);
    await pressControl('Comments, some are waiting');
    return { ...fixture, phone };
  }

  test('moves a hidden comment to Hidden', async () => {
    await openComments();

    await pressControl('Hide');
    await screen.findByText('No comments here');
    await pressControl('Hidden', 'tab');

    expect(await screen.findByText('How much?')).toBeOnTheScreen();
  });

  test('sends a private reply', async () => {
    const { waitForSendRequest } = await openComments();
    await pressControl('Reply');
    await pressControl('Private', 'tab');
    await fillField('Your reply', '€24');

    await pressControl('Send');

    await screen.findByText('Reply sent');
    expect(await waitForSendRequest()).toMatchObject({ recipient: { comment_id: expect.any(String) } });
  });

  test('keeps a reply that cannot be sent offline', async () => {
    const { phone } = await openComments();
    await pressControl('Reply');
    await fillField('Your reply', '€24');
    await phone.setOnline(false);

    await pressControl('Send');

    await screen.findByText(/Connect to the internet to do this/);
    expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('€24');
  });
});
