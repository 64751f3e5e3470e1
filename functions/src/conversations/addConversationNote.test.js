import { createReplyFixture } from '../../../tests/support/createReplyFixture.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();

// The note's author is not the assignee.
async function createNoteFixture(conversationFields) {
  const fixture = await createReplyFixture(backend, conversationFields);
  const input = { conversationId: fixture.ids.conversationId, messageId: 'note', body: 'Discount limit 15%' };
  return {
    ...fixture,
    addNote: (fields) => fixture.runOperationAs(fixture.otherAgent, 'addConversationNote', { ...input, ...fields }),
    async listMentionPushes() {
      await fixture.runPendingJobs();
      return (await fixture.listPushes()).filter(({ payload }) => payload.kind === 'mention');
    },
  };
}

test('any member adds a note outside the reply window', async () => {
  const { addNote } = await createNoteFixture({ at: Date.now() - 25 * 3600000 });

  expect((await addNote()).document).toMatchObject({ direction: 'internal', body: 'Discount limit 15%' });
});

test('a note never reaches the provider', async () => {
  const { addNote, runPendingJobs, getAcceptedMessages } = await createNoteFixture();

  await addNote();
  await runPendingJobs();

  expect(getAcceptedMessages()).toEqual([]);
});

test('a reply cannot quote a note', async () => {
  const { addNote, sendReply } = await createNoteFixture();
  await addNote();

  await expect(sendReply({ quotedMessageId: 'note' })).rejects.toMatchObject({ details: { field: 'quotedMessageId' } });
});

test('a repeated request notifies a mentioned member once', async () => {
  const { supervisor, addNote, listMentionPushes } = await createNoteFixture();
  const fields = { body: '@Sena Supervisor may we?', mentionedUserIds: [supervisor.id] };

  await addNote(fields);
  await addNote(fields);

  expect(await listMentionPushes()).toMatchObject([
    { userId: supervisor.id, payload: { title: 'Bora Agent mentioned you' } },
  ]);
});

test('a member whom the text does not name is not notified', async () => {
  const { supervisor, addNote, listMentionPushes } = await createNoteFixture();

  await addNote({ mentionedUserIds: [supervisor.id] });

  expect(await listMentionPushes()).toEqual([]);
});
