import { createTemplate, DEMO_TEMPLATES } from '../../../dev/seed/demoTemplates.js';
import { createTemplateFixture, ORDER_DRAFT } from '../../../tests/support/createTemplateFixture.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';
import { mergeProviderLanguages } from './mergeProviderLanguages.js';

const backend = setUpBackend();

function deliverChange({ accountId, id, name }, { field = 'message_template_status_update', time, ...value }) {
  const changes = [{ field, value: { message_template_id: Number(id), message_template_name: name, ...value } }];
  return backend.fakeMeta.deliverWebhook({
    object: 'whatsapp_business_account',
    entry: [{ id: accountId, time, changes }],
  });
}

test('imports templates from every page', async () => {
  const { accountId, syncTemplates, listDocuments } = await createTemplateFixture(backend);
  const definition = { language: 'en', category: 'UTILITY', components: [{ type: 'BODY', text: 'Hello' }] };
  for (let index = 0; index < 60; index += 1) {
    backend.fakeMeta.addTemplate(accountId, { ...definition, name: `notice_${index}` });
  }

  await syncTemplates();

  expect(await listDocuments('templates')).toHaveLength(60);
});

test('does not rewrite an unchanged template', async () => {
  const { submitDraft, syncTemplates, listDocuments } = await createTemplateFixture(backend);
  await submitDraft();
  await syncTemplates();
  const expectedTemplates = await listDocuments('templates');

  await syncTemplates();

  expect(await listDocuments('templates')).toEqual(expectedTemplates);
});

test('removes a template that Meta no longer has, and keeps a draft', async () => {
  const { workspaceRef, channel, saveDraft, syncTemplates, listDocuments } = await createTemplateFixture(backend);
  await createTemplate(workspaceRef, channel, DEMO_TEMPLATES.followUp);
  await saveDraft();

  await syncTemplates();

  expect(await listDocuments('templates')).toMatchObject([{ name: ORDER_DRAFT.name }]);
});

test('a list that was read before a review does not undo it', () => {
  const language = { code: 'en', status: 'approved', changedAt: 2000 };

  expect(mergeProviderLanguages([language], [{ code: 'en', status: 'pending' }], 1000)).toEqual([language]);
});

test('a rejection stores its reason and Meta’s advice', async () => {
  const { submitDraft, listProviderTemplates, readLanguages } = await createTemplateFixture(backend);
  await submitDraft();
  const rejection = { reason: 'Too vague.', recommendation: 'Add context.' };

  await deliverChange(listProviderTemplates()[0], {
    event: 'REJECTED',
    reason: 'INVALID_FORMAT',
    rejection_info: rejection,
  });

  expect(await readLanguages()).toMatchObject([
    { status: 'rejected', rejectReason: 'INVALID_FORMAT', reviewNote: 'Too vague. Add context.' },
  ]);
});

test('a redelivered approval notifies the author once', async () => {
  const { admin, submitDraft, reviewTemplate, runPendingJobs, listPushes } = await createTemplateFixture(backend);
  await submitDraft();

  await reviewTemplate('APPROVED');
  await reviewTemplate('APPROVED');
  await runPendingJobs();

  expect(await listPushes()).toMatchObject([
    { userId: admin.id, payload: { body: 'WhatsApp approved your template' } },
  ]);
});

test('a late rejection does not replace a newer approval', async () => {
  const { submitDraft, reviewTemplate, listProviderTemplates, readLanguages } = await createTemplateFixture(backend);
  await submitDraft();
  await reviewTemplate('APPROVED');

  await deliverChange(listProviderTemplates()[0], { event: 'REJECTED', time: Date.now() / 1000 - 60 });

  expect(await readLanguages()).toMatchObject([{ status: 'approved' }]);
});

test('a category webhook reads the template again', async () => {
  const { submitDraft, listProviderTemplates, runPendingJobs, readLanguages } = await createTemplateFixture(backend);
  await submitDraft();
  await runPendingJobs();
  const [template] = listProviderTemplates();
  backend.fakeMeta.addTemplate(template.accountId, { ...template, category: 'MARKETING' });

  await deliverChange(template, { field: 'template_category_update', new_category: 'MARKETING' });
  await runPendingJobs();

  expect(await readLanguages()).toMatchObject([{ category: 'marketing' }]);
});
