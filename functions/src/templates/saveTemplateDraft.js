import { documentIdSchema } from '@dostika/domain/schemas';
import { convertDraftToContent, listDraftFiles, templateDraftSchema } from '@dostika/domain/templateDrafts';
import { isSubmittedTemplate } from '@dostika/domain/templateEditing';
import { createTemplateLanguage } from '@dostika/domain/templates';
import { findNameViolation } from '@dostika/domain/templateValidation';
import * as z from 'zod/mini';

import { resolveAttachments } from '../attachments/resolveAttachments.js';
import { addFileReferences } from '../attachments/uploadRetention.js';
import { getChannelOfType } from '../channels/requiredChannels.js';
import { OperationError } from '../operations/OperationError.js';
import { assertEditable, createViolationError } from './draftGuards.js';
import { findLanguage, getTemplateRef, listStoredTemplates, replaceLanguage, updateTemplate } from './templateStore.js';

// Leaves room for Meta's fields within Firestore's document limit of 1 MiB.
const MAX_TEMPLATE_BYTES = 800 * 1024;

async function assertNameAvailable(context, { channelId, templateId, draft: { name } }) {
  const violation = findNameViolation(name);
  if (violation) {
    throw createViolationError({ path: 'name', ...violation });
  }
  const templates = await listStoredTemplates(context, { channelId, name });
  if (templates.some(({ id }) => id !== templateId)) {
    throw new OperationError('template-name-in-use', `Channel ${channelId} has another template with name ${name}`);
  }
}

function assertSameIdentity(template, { channelId, draft }) {
  if (template.channelId !== channelId) {
    throw new OperationError('not-found', `Channel ${channelId} has no template ${template.id}`);
  }
  if (template.name !== draft.name && isSubmittedTemplate(template)) {
    throw new OperationError('template-name-fixed', `Template ${template.id} was submitted with name ${template.name}`);
  }
}

function createLanguageWithDraft(storedLanguage, { draft, isNewLanguage }, authorId) {
  // A repeated request finds the caller's own draft.
  const isOwnDraft = storedLanguage?.status === 'draft' && storedLanguage.authorId === authorId;
  if (isNewLanguage && storedLanguage && !isOwnDraft) {
    throw new OperationError('duplicate-template-language', `Template ${draft.name} already has code ${draft.code}`);
  }
  if (!storedLanguage?.externalId) {
    return createTemplateLanguage({ ...convertDraftToContent(draft), draft, authorId });
  }
  assertEditable(storedLanguage, draft);
  return { ...storedLanguage, draft };
}

/** A language that Meta has reviewed keeps its content, and stays sendable, until the draft is submitted. */
export const saveTemplateDraft = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({
    channelId: documentIdSchema,
    templateId: documentIdSchema,
    draft: templateDraftSchema,
    isNewLanguage: z._default(z.boolean(), false),
  }),

  async handleRequest(input, context) {
    const { channelId, templateId, draft } = input;
    await getChannelOfType(context, channelId, 'whatsapp');
    await assertNameAvailable(context, input);
    const sampleFiles = await resolveAttachments(context, listDraftFiles(draft));

    await updateTemplate(context, templateId, (template, batch) => {
      if (template) {
        assertSameIdentity(template, input);
      }
      const language = createLanguageWithDraft(findLanguage(template, draft.code), input, context.user.id);
      const nextTemplate = replaceLanguage(
        { channelId, name: draft.name, languages: template?.languages ?? [] },
        language,
      );
      if (Buffer.byteLength(JSON.stringify(nextTemplate)) > MAX_TEMPLATE_BYTES) {
        throw new OperationError('template-too-large', `Template ${templateId} exceeds ${MAX_TEMPLATE_BYTES} bytes`);
      }
      addFileReferences(context, batch, sampleFiles, getTemplateRef(context.workspaceRef, templateId));
      return nextTemplate;
    });
  },
};
