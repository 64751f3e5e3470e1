import { addTestChannel } from '../../../tests/support/addTestChannel.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';
import { sendAutoReply } from './sendAutoReply.js';

const backend = setUpBackend();
const HOUR_MS = 60 * 60 * 1000;
const FRIDAY_NOON = Date.parse('2027-01-08T12:00+03:00');
const FRIDAY_NIGHT = Date.parse('2027-01-08T23:00+03:00');
const AWAY_SETTINGS = { awayMessage: 'We are closed', workingHours: [{ day: 5, open: '09:00', close: '18:00' }] };

function setTime(time) {
  let elapsedMs = 0;
  jest.spyOn(backend.services, 'getNow').mockImplementation(() => time + (elapsedMs += 1));
}

async function createFixture(settings, time = FRIDAY_NIGHT) {
  setTime(time);
  const fixture = await addTestChannel(await backend.createWorkspace(), { type: 'facebook', ...settings });
  return {
    ...fixture,
    listSentTexts: () =>
      backend.fakeMeta
        .getAcceptedMessages(fixture.channel.externalAccountId)
        .map(({ body }) => body.message?.text ?? body.text.body),
    async processMessage(message) {
      await fixture.receiveMessage(message);
      await fixture.runPendingJobs();
    },
  };
}

describe('the away message', () => {
  test('is the only reply when the AI and the greeting are on too', async () => {
    const { processMessage, listSentTexts } = await createFixture({
      ...AWAY_SETTINGS,
      aiEnabled: true,
      greeting: 'Welcome',
    });

    await processMessage({ body: 'Merhaba' });

    expect(listSentTexts()).toEqual(['We are closed']);
  });

  test('is sent once by concurrent and repeated jobs of several messages', async () => {
    const { receiveMessage, context, listSentTexts } = await createFixture({ ...AWAY_SETTINGS, greeting: 'Welcome' });
    const messageIds = [await receiveMessage(), await receiveMessage(), await receiveMessage()];

    await Promise.all(
      [...messageIds, ...messageIds].map((ids) =>
        sendAutoReply(context, { ...ids, direction: 'in', hasOpenedConversation: true }),
      ),
    );

    expect(listSentTexts()).toEqual(['We are closed']);
  });

  test('is not followed by an AI reply when its job repeats', async () => {
    const { receiveMessage, context, runPendingJobs, listSentTexts } = await createFixture({
      ...AWAY_SETTINGS,
      aiEnabled: true,
    });
    await sendAutoReply(context, { ...(await receiveMessage()), direction: 'in' });

    await runPendingJobs();

    expect(listSentTexts()).toEqual(['We are closed']);
  });

  test("is sent again after midnight in the channel's time zone", async () => {
    const { processMessage, listSentTexts } = await createFixture(AWAY_SETTINGS);
    await processMessage();
    setTime(FRIDAY_NIGHT + 1.5 * HOUR_MS);

    await processMessage();

    expect(listSentTexts()).toHaveLength(2);
  });

  test('is not sent during working hours', async () => {
    const { processMessage, listSentTexts } = await createFixture(AWAY_SETTINGS, FRIDAY_NOON);

    await processMessage();

    expect(listSentTexts()).toEqual([]);
  });

  test('leaves the customer waiting', async () => {
    const { processMessage, listThread, readConversation } = await createFixture(AWAY_SETTINGS);

    await processMessage();

    const [inbound, reply] = await listThread();
    expect(reply).toMatchObject({ automaticKind: 'away', deliveryStatus: 'sent' });
    expect(await readConversation()).toMatchObject({ status: 'unassigned', slaStartedAt: inbound.at, unread: 1 });
  });

  test('is sent by the next attempt after the provider throttled it', async () => {
    const { processMessage, runPendingJobs, channel, listSentTexts } = await createFixture(AWAY_SETTINGS);
    backend.fakeMeta.injectFault(channel.externalAccountId, { errorCode: 613 });
    await expect(processMessage()).rejects.toThrow('temporarily refused');

    await runPendingJobs();

    expect(listSentTexts()).toEqual(['We are closed']);
  });
});

describe('the greeting', () => {
  test('answers only the first message of a conversation', async () => {
    const { processMessage, listSentTexts } = await createFixture(
      { type: 'whatsapp', greeting: 'Welcome' },
      Date.now(),
    );

    await processMessage();
    await processMessage();

    expect(listSentTexts()).toEqual(['Welcome']);
  });

  test('is not sent to a group', async () => {
    const { processMessage, listSentTexts } = await createFixture(
      { type: 'whatsapp', greeting: 'Welcome' },
      Date.now(),
    );

    await processMessage({ groupId: '1203@g.us' });

    expect(listSentTexts()).toEqual([]);
  });

  test('does not answer a thank-you that reopens the conversation', async () => {
    const { processMessage, sendReply, runOperationAs, agent, listSentTexts } = await createFixture({
      greeting: 'Welcome',
    });
    await processMessage();
    const { conversationId } = await sendReply();
    await runOperationAs(agent, 'closeConversation', { conversationId });

    await processMessage({ body: 'Thanks!' });

    expect(listSentTexts()).toEqual(['Welcome', 'On its way']);
  });
});

describe('email', () => {
  async function createMailFixture() {
    const fixture = await createFixture({ ...AWAY_SETTINGS, type: 'email' });
    const isOwnMail = ({ headers }) => headers.from.includes(fixture.channel.externalAccountId);
    return { ...fixture, listSentMails: () => backend.fakeSmtp.getMails().filter(isOwnMail) };
  }

  test('an automatic reply declares itself', async () => {
    const { processMessage, listSentMails } = await createMailFixture();

    await processMessage();

    expect(listSentMails()).toMatchObject([{ headers: { 'auto-submitted': 'auto-replied' } }]);
  });

  test('automated mail is kept and not answered', async () => {
    const { processMessage, listThread } = await createMailFixture();

    await processMessage({ email: 'noreply@cargo.example' });

    expect(await listThread()).toMatchObject([{ direction: 'in' }]);
  });

  test('a sender who keeps starting threads gets one away message', async () => {
    const { processMessage, listSentMails } = await createMailFixture();

    await processMessage();
    await processMessage();
    await processMessage();

    expect(listSentMails()).toHaveLength(1);
  });
});

describe('the AI', () => {
  test('answers an unassigned conversation instead of the greeting', async () => {
    const { processMessage, listSentTexts } = await createFixture({ aiEnabled: true, greeting: 'Welcome' });
    backend.fakeAi.queueAnswer({ text: 'It ships today.' });

    await processMessage();

    expect(listSentTexts()).toEqual(['It ships today.']);
  });

  test('gets the instructions and the messages, and no internal note', async () => {
    const { receiveMessage, runOperationAs, runPendingJobs, agent } = await createFixture({
      aiEnabled: true,
      aiInstructions: 'We ship to Europe.',
    });
    const { conversationId } = await receiveMessage();
    await runOperationAs(agent, 'addConversationNote', { conversationId, messageId: 'n1', body: 'discount limit 15%' });

    await runPendingJobs();

    expect(backend.fakeAi.getRequests().at(-1).messages).toEqual([
      { role: 'system', content: expect.stringContaining('We ship to Europe.') },
      { role: 'user', content: 'Where is my order?' },
    ]);
  });

  test("gets an email's subject", async () => {
    const { processMessage } = await createFixture({ type: 'email', aiEnabled: true });

    await processMessage({ mail: { subject: 'Cancel order' } });

    expect(backend.fakeAi.getRequests().at(-1).messages.at(-1).content).toBe(
      'Subject: Cancel order\nWhere is my order?',
    );
  });

  test('discards its answer when a person takes over in the meantime', async () => {
    const { processMessage, takeOverConversation, listSentTexts } = await createFixture({ aiEnabled: true });
    jest
      .spyOn(backend.services.gateways.ai, 'completeChat')
      .mockImplementation(() => takeOverConversation().then(() => 'Too late'));

    await processMessage();

    expect(listSentTexts()).toEqual([]);
  });

  test.each([
    ['is unsure', { text: 'HANDOFF' }],
    ['fails', { httpStatus: 500 }],
    ['is cut off', { text: 'It ships', finishReason: 'length' }],
    ['writes more than the channel accepts', { text: 'a'.repeat(2001) }],
  ])('leaves the conversation to a person when it %s', async (description, answer) => {
    const { processMessage, listSentTexts } = await createFixture({ aiEnabled: true });
    backend.fakeAi.queueAnswer(answer);

    await processMessage();
    await processMessage();

    expect(listSentTexts()).toEqual([]);
  });

  test('stops after 5 replies in a row', async () => {
    const { processMessage, listSentTexts } = await createFixture({ aiEnabled: true });

    for (let messageCount = 0; messageCount < 7; messageCount += 1) {
      await processMessage();
    }

    expect(listSentTexts()).toHaveLength(5);
  });

  test('does not answer a message that is 60 hours old', async () => {
    const { processMessage, listSentTexts } = await createFixture({ aiEnabled: true });

    await processMessage({ at: FRIDAY_NIGHT - 60 * HOUR_MS });

    expect(listSentTexts()).toEqual([]);
  });
});
