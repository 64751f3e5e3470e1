import { getSafeFileName } from '@dostika/domain/attachments';
import { createRequiredTextSchema, documentIdSchema } from '@dostika/domain/schemas';
import { convertDraftToContent, getLanguageDraft } from '@dostika/domain/templateDrafts';
import { listDraftViolations } from '@dostika/domain/templateValidation';
import { isMediaField, listTemplateFields } from '@dostika/domain/templateValues';
import pMap from 'p-map';
import * as z from 'zod/mini';

import { readFileBytes } from '../attachments/attachmentStore.js';
import { getRequiredFile } from '../attachments/resolveAttachments.js';
import { getRequiredChannel } from '../channels/requiredChannels.js';
import { getMetaApp } from '../channelSetup/getMetaApp.js';
import { callWithChannelToken } from '../channelSetup/providerRequests.js';
import { addJob } from '../jobs/addJob.js';
import { createTemplateDefinition } from './createTemplateDefinition.js';
import { assertEditable, createViolationError } from './draftGuards.js';
import { parseTemplateStatus } from './templateStatuses.js';
import { getRequiredLanguage, getRequiredTemplate, replaceLanguage, updateTemplate } from './templateStore.js';

const UPLOAD_CONCURRENCY = 4;

async function uploadSampleFile(context, accessToken, attachmentId) {
  const { graphApi } = context.gateways;
  const file = await getRequiredFile(context, attachmentId);
  const session = await graphApi.sendRequest({
    method: 'POST',
    pathSegments: [getMetaApp(context).appId, 'uploads'],
    query: { file_name: getSafeFileName(file), file_length: file.size, file_type: file.mime },
    accessToken,
    requiredField: 'id',
  });
  const upload = await graphApi.uploadBytes({
    sessionId: session.id,
    accessToken,
    bytes: await readFileBytes(context, file),
  });
  return upload.h;
}

// Returns the template's id at Meta.
async function sendDefinition(context, { channel, accessToken, name, language, content }) {
  const { graphApi } = context.gateways;
  const handles = await pMap(
    listTemplateFields(content).filter(isMediaField),
    async ({ key }) => [key, await uploadSampleFile(context, accessToken, content.samples[key])],
    { concurrency: UPLOAD_CONCURRENCY },
  );
  const definition = createTemplateDefinition(name, {
    ...content,
    samples: { ...content.samples, ...Object.fromEntries(handles) },
  });

  if (!language.externalId) {
    const pathSegments = [channel.businessAccountId, 'message_templates'];
    const { id } = await graphApi.sendRequest({
      method: 'POST',
      pathSegments,
      accessToken,
      body: definition,
      requiredField: 'id',
    });
    return String(id);
  }
  const { category, components } = definition;
  const body = { components, ...(content.category !== language.category && { category }) };
  await graphApi.sendRequest({ method: 'POST', pathSegments: [language.externalId], accessToken, body });
  return language.externalId;
}

/** Sends a language's saved draft for review. Any failure leaves the draft as it was. */
export const submitTemplate = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ templateId: documentIdSchema, languageCode: createRequiredTextSchema(16) }),

  async handleRequest({ templateId, languageCode }, context) {
    const template = await getRequiredTemplate(context, templateId);
    const language = getRequiredLanguage(template, languageCode);
    // A repeated request finds the draft already submitted.
    if (!language.draft) {
      return;
    }
    const draft = getLanguageDraft(template, language);
    assertEditable(language, draft);
    const [violation] = listDraftViolations(draft);
    if (violation) {
      throw createViolationError(violation);
    }

    const { channelId, name } = template;
    const channel = await getRequiredChannel(context, channelId);
    const content = convertDraftToContent(draft);
    const externalId = await callWithChannelToken(context, channel, (accessToken) =>
      sendDefinition(context, { channel, accessToken, name, language, content }),
    );

    await updateTemplate(context, templateId, (currentTemplate, batch) => {
      // Meta may have changed the category, supplied the text, or finished its review before this commit.
      addJob(batch, context, 'templatesOutdated', { channelId, name });
      return replaceLanguage(currentTemplate ?? { ...template, languages: [] }, {
        ...language,
        ...content,
        ...parseTemplateStatus('PENDING'),
        externalId,
        draft: null,
        reviewNote: '',
        authorId: context.user.id,
        changedAt: context.getNow(),
      });
    });
  },
};
