import { createTemplateDraft } from '@dostika/domain/templateDrafts';

export const ORDER_DRAFT = createTemplateDraft({
  name: 'order_ready',
  category: 'utility',
  body: 'Hello {{1}}, your order is ready.',
  bodySamples: ['Ece'],
});

/** Creates a workspace, and the calls with which its admin works on one template. */
export async function createTemplateFixture(backend) {
  const workspace = await backend.createWorkspace();
  const { id: channelId, businessAccountId: accountId } = workspace.channel;
  const templateId = 'template';
  const runAsAdmin = (operationName, input) => workspace.runOperationAs(workspace.admin, operationName, input);
  const saveDraft = (fields, input) =>
    runAsAdmin('saveTemplateDraft', { channelId, templateId, draft: { ...ORDER_DRAFT, ...fields }, ...input });

  return {
    ...workspace,
    accountId,
    templateId,
    runAsAdmin,
    saveDraft,
    syncTemplates: () => runAsAdmin('syncTemplates', { channelId }),
    readLanguages: async () => (await workspace.readDocument(`templates/${templateId}`))?.languages,
    listProviderTemplates: () => backend.fakeMeta.listTemplates({ accountId }),
    reviewTemplate: (event, reason) =>
      backend.fakeMeta.reviewTemplates({ accountId, name: ORDER_DRAFT.name, event, reason }),

    async submitDraft(fields) {
      await saveDraft(fields);
      await runAsAdmin('submitTemplate', { templateId, languageCode: fields?.code ?? ORDER_DRAFT.code });
    },
  };
}
