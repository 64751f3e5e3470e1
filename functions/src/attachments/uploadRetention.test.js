import { createAttachmentClient } from '../../../tests/support/createAttachmentClient.js';
import { createGroupFixture } from '../../../tests/support/createGroupFixture.js';
import { createReplyFixture } from '../../../tests/support/createReplyFixture.js';
import { createTemplateFixture } from '../../../tests/support/createTemplateFixture.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';
import { deleteUnusedUploads } from './uploadRetention.js';

const backend = setUpBackend();
const DAY_MS = 24 * 3600000;

async function addUpload(fixture) {
  const { id, result } = await createAttachmentClient(backend, fixture.agent).uploadFile();
  return {
    ...fixture,
    attachments: [{ id }],
    sampleFields: { headerType: 'document', headerFile: result },

    async isStoredAfterDays(dayCount) {
      await deleteUnusedUploads({ ...backend.services, getNow: () => Date.now() + dayCount * DAY_MS });
      return (await fixture.readDocument(`attachments/${id}`)) !== null;
    },
  };
}

test.each([
  [6, true],
  [8, false],
])('after %i days, an unsent upload is stored: %s', async (dayCount, expected) => {
  const { isStoredAfterDays } = await addUpload(await backend.createWorkspace());

  expect(await isStoredAfterDays(dayCount)).toBe(expected);
});

test("a reply's file is kept", async () => {
  const { sendReply, attachments, isStoredAfterDays } = await addUpload(await createReplyFixture(backend));

  await sendReply({ attachments });

  expect(await isStoredAfterDays(8)).toBe(true);
});

test("a note's file is kept", async () => {
  const fixture = await addUpload(await createReplyFixture(backend));
  const { agent, ids, attachments } = fixture;

  await fixture.runOperationAs(agent, 'addConversationNote', { ...ids, attachments });

  expect(await fixture.isStoredAfterDays(8)).toBe(true);
});

test("a team message's file is kept", async () => {
  const group = await addUpload(await createGroupFixture(await backend.createWorkspace()));

  await group.sendAs(group.agent, { attachments: group.attachments });

  expect(await group.isStoredAfterDays(8)).toBe(true);
});

test('the file of a throttled reply that was never repeated is deleted', async () => {
  const { injectFault, sendReply, attachments, isStoredAfterDays } = await addUpload(await createReplyFixture(backend));
  injectFault({ errorCode: 130429 });

  await expect(sendReply({ attachments })).rejects.toMatchObject({ code: 'unavailable' });

  expect(await isStoredAfterDays(8)).toBe(false);
});

test.each(['saveDraft', 'submitDraft'])("a template's sample file is kept after %s", async (actionName) => {
  const template = await addUpload(await createTemplateFixture(backend));

  await template[actionName](template.sampleFields);

  expect(await template.isStoredAfterDays(8)).toBe(true);
});

test('a sample file is deleted once its template no longer holds it', async () => {
  const { saveDraft, sampleFields, isStoredAfterDays } = await addUpload(await createTemplateFixture(backend));
  await saveDraft(sampleFields);
  await isStoredAfterDays(8);

  await saveDraft({ headerType: 'none' });

  expect(await isStoredAfterDays(16)).toBe(false);
});
