import { createReplyFixture } from '../../../tests/support/createReplyFixture.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();

async function createFixture() {
  const fixture = await createReplyFixture(backend, { body: 'Wo ist mein Paket?' });
  const { conversationId } = fixture.ids;
  return {
    ...fixture,
    runAsAgent: (name, input) => fixture.runOperationAs(fixture.agent, name, { conversationId, ...input }),
  };
}

function getLastPrompt() {
  return JSON.stringify(backend.fakeAi.getRequests().at(-1).messages);
}

test('a suggested reply is returned and not sent', async () => {
  const { runAsAgent, getAcceptedMessages, listMessages, ids } = await createFixture();
  backend.fakeAi.queueAnswer({ text: 'Es kommt morgen.' });

  expect(await runAsAgent('suggestReply')).toEqual({ text: 'Es kommt morgen.' });
  expect(getAcceptedMessages()).toEqual([]);
  expect((await listMessages(ids.conversationId)).filter(({ direction }) => direction === 'out')).toEqual([]);
});

test('the prompt of a suggestion omits internal notes', async () => {
  const { runAsAgent } = await createFixture();
  await runAsAgent('addConversationNote', { messageId: 'note', body: 'Suspected fraud' });

  await runAsAgent('suggestReply');

  expect(getLastPrompt()).toContain('Wo ist mein Paket?');
  expect(getLastPrompt()).not.toContain('Suspected fraud');
});

test('a message is translated into the requested language', async () => {
  const { runAsAgent, readConversation } = await createFixture();

  await runAsAgent('translateMessage', { messageId: (await readConversation()).lastInboundMessageId, language: 'tr' });

  expect(getLastPrompt()).toMatch(/into Turkish.*Wo ist mein Paket/);
});

test('rejects the translation of an internal note', async () => {
  const { runAsAgent } = await createFixture();
  await runAsAgent('addConversationNote', { messageId: 'note', body: 'Suspected fraud' });

  const request = runAsAgent('translateMessage', { messageId: 'note', language: 'tr' });

  await expect(request).rejects.toMatchObject({ details: { reason: 'no-customer-text' } });
});

test("a draft without a language is translated with the customer's text as the sample", async () => {
  const { runAsAgent } = await createFixture();

  await runAsAgent('translateDraft', { text: 'It arrives tomorrow' });

  expect(getLastPrompt()).toMatch(/It arrives tomorrow.*sample.*Wo ist mein Paket/);
});

test("the translation of an HTML draft keeps only the editor's formatting", async () => {
  const { runAsAgent } = await createFixture();
  backend.fakeAi.queueAnswer({ text: '<b onclick="run()">Morgen</b><script>run()</script>' });

  const translation = await runAsAgent('translateDraft', { text: '<b>Tomorrow</b>', isHtml: true, language: 'de' });

  expect(translation).toEqual({ text: '<b>Morgen</b>' });
});

test('rejects a draft of more than 8,000 characters', async () => {
  const { runAsAgent } = await createFixture();

  const request = runAsAgent('translateDraft', { text: 'a'.repeat(8001), language: 'de' });

  await expect(request).rejects.toMatchObject({ details: { reason: 'translation-too-long', limit: 8000 } });
});

test.each([{ httpStatus: 500 }, { text: 'Es ko', finishReason: 'length' }])(
  'reports the answer %j as a failure',
  async (answer) => {
    const { runAsAgent } = await createFixture();
    backend.fakeAi.queueAnswer(answer);

    await expect(runAsAgent('suggestReply')).rejects.toMatchObject({ details: { reason: 'ai-failed' } });
  },
);

test("rejects a user's 21st request in a minute", async () => {
  jest.spyOn(backend.services, 'getNow').mockReturnValue(Date.now());
  const { runAsAgent } = await createFixture();
  const requestTranslation = () => runAsAgent('translateDraft', { text: 'Hello', language: 'de' });
  for (let index = 0; index < 20; index += 1) {
    await requestTranslation();
  }

  await expect(requestTranslation()).rejects.toMatchObject({ details: { reason: 'ai-rate-limited' } });
});
