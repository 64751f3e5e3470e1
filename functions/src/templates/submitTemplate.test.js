import { EMPTY_BUTTON } from '@dostika/domain/templateDrafts';

import { createTemplateFixture, ORDER_DRAFT } from '../../../tests/support/createTemplateFixture.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';
import { storeFile } from '../attachments/attachmentStore.js';

const backend = setUpBackend();

test('saves an unfinished draft without calling Meta', async () => {
  const { saveDraft, readLanguages, listProviderTemplates } = await createTemplateFixture(backend);

  await saveDraft({ body: 'Hello {{3' });

  expect(await readLanguages()).toMatchObject([{ status: 'draft', body: 'Hello {{3' }]);
  expect(listProviderTemplates()).toEqual([]);
});

test('a submitted language is pending under the id that Meta gave it', async () => {
  const { submitDraft, readLanguages, listProviderTemplates } = await createTemplateFixture(backend);

  await submitDraft();

  expect(await readLanguages()).toMatchObject([{ status: 'pending', externalId: listProviderTemplates()[0].id }]);
});

test('a repeated submission succeeds without a second template', async () => {
  const { submitDraft, runAsAdmin, templateId, listProviderTemplates } = await createTemplateFixture(backend);
  await submitDraft();

  await runAsAdmin('submitTemplate', { templateId, languageCode: 'en' });

  expect(listProviderTemplates()).toHaveLength(1);
});

test('uploads the sample of a media header and submits its handle', async () => {
  const { submitDraft, services, workspaceRef, listProviderTemplates } = await createTemplateFixture(backend);
  const headerFile = await storeFile(
    { ...services, workspaceRef },
    { id: 'invoice', bytes: Buffer.from('%PDF'), mime: 'application/pdf', name: 'Fatura.pdf' },
  );

  await submitDraft({ headerType: 'document', headerFile });

  expect(listProviderTemplates()[0].components[0].example).toEqual({ header_handle: [expect.stringMatching(/^4::/)] });
});

test('the server refuses a fourth button', async () => {
  const { submitDraft } = await createTemplateFixture(backend);

  const request = submitDraft({ buttons: Array(4).fill({ ...EMPTY_BUTTON, type: 'quickReply', text: 'Yes' }) });

  await expect(request).rejects.toMatchObject({ details: { reason: 'invalid-template', rule: 'too-many-buttons' } });
});

test('a refusal carries Meta’s explanation and keeps the draft', async () => {
  const { submitDraft, readLanguages, accountId } = await createTemplateFixture(backend);
  backend.fakeMeta.injectFault(accountId, { errorCode: 100, message: 'Too many variables.' });

  await expect(submitDraft()).rejects.toMatchObject({ details: { explanation: 'Too many variables.' } });

  expect(await readLanguages()).toMatchObject([{ status: 'draft', draft: ORDER_DRAFT }]);
});

test('an approved language keeps its content while a change is only saved', async () => {
  const { submitDraft, reviewTemplate, saveDraft, readLanguages } = await createTemplateFixture(backend);
  await submitDraft();
  await reviewTemplate('APPROVED');

  await saveDraft({ body: 'Changed' });

  expect(await readLanguages()).toMatchObject([
    { status: 'approved', body: ORDER_DRAFT.body, draft: { body: 'Changed' } },
  ]);
});

test('discarding a saved change removes only the draft', async () => {
  const { submitDraft, reviewTemplate, saveDraft, readLanguages, runAsAdmin, templateId } =
    await createTemplateFixture(backend);
  await submitDraft();
  await reviewTemplate('APPROVED');
  await saveDraft({ body: 'Changed' });

  await runAsAdmin('discardTemplateChanges', { templateId, languageCode: 'en' });

  expect(await readLanguages()).toMatchObject([{ status: 'approved', draft: null }]);
});

test('resubmitting a rejected language edits the same template at Meta', async () => {
  const { submitDraft, reviewTemplate, listProviderTemplates } = await createTemplateFixture(backend);
  await submitDraft();
  await reviewTemplate('REJECTED', 'INCORRECT_CATEGORY');

  await submitDraft({ category: 'marketing' });

  expect(listProviderTemplates()).toMatchObject([{ status: 'PENDING', category: 'MARKETING' }]);
});

test.each([
  ['template-in-review', 'PENDING', {}, {}],
  ['template-disabled', 'DISABLED', {}, {}],
  ['template-category-fixed', 'APPROVED', { category: 'marketing' }, {}],
  ['template-name-fixed', 'APPROVED', { name: 'renamed' }, {}],
  ['template-name-in-use', 'APPROVED', {}, { templateId: 'other' }],
  ['duplicate-template-language', 'APPROVED', {}, { isNewLanguage: true }],
])('refuses a draft with reason %s', async (reason, event, fields, input) => {
  const { submitDraft, reviewTemplate, saveDraft } = await createTemplateFixture(backend);
  await submitDraft();
  await reviewTemplate(event);

  await expect(saveDraft(fields, input)).rejects.toMatchObject({ details: { reason } });
});

test('deleting one language keeps the other, here and at Meta', async () => {
  const { submitDraft, runAsAdmin, templateId, readLanguages, listProviderTemplates } =
    await createTemplateFixture(backend);
  await submitDraft();
  await submitDraft({ code: 'tr' });

  await runAsAdmin('deleteTemplate', { templateId, languageCode: 'en' });

  expect(await readLanguages()).toMatchObject([{ code: 'tr' }]);
  expect(listProviderTemplates()).toMatchObject([{ language: 'tr' }]);
});

test('deleting a language that is only a draft deletes nothing at Meta', async () => {
  const { submitDraft, saveDraft, runAsAdmin, templateId, listProviderTemplates } =
    await createTemplateFixture(backend);
  await submitDraft();
  await saveDraft({ code: 'tr' });

  await runAsAdmin('deleteTemplate', { templateId, languageCode: 'tr' });

  expect(listProviderTemplates()).toHaveLength(1);
});

test('deleting a template deletes every language', async () => {
  const { submitDraft, runAsAdmin, templateId, readLanguages, listProviderTemplates } =
    await createTemplateFixture(backend);
  await submitDraft();
  await submitDraft({ code: 'tr' });

  await runAsAdmin('deleteTemplate', { templateId });

  expect(await readLanguages()).toBeUndefined();
  expect(listProviderTemplates()).toEqual([]);
});
