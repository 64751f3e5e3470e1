import { createRequiredTextSchema, documentIdSchema } from '@dostika/domain/schemas';
import { isSubmittedTemplate } from '@dostika/domain/templateEditing';
import * as z from 'zod/mini';

import { getRequiredChannel } from '../channels/requiredChannels.js';
import { callWithChannelToken } from '../channelSetup/providerRequests.js';
import { getDocument } from '../database/documents.js';
import { findLanguage, getTemplateRef, updateTemplate } from './templateStore.js';

// Without `hsm_id`, Meta deletes every language that has the name.
async function deleteAtProvider(context, { channelId, name }, externalId) {
  const channel = await getRequiredChannel(context, channelId);
  await callWithChannelToken(context, channel, (accessToken) =>
    context.gateways.graphApi.sendRequest({
      method: 'DELETE',
      pathSegments: [channel.businessAccountId, 'message_templates'],
      query: { name, ...(externalId && { hsm_id: externalId }) },
      accessToken,
    }),
  );
}

/** Deletes one language, or without `languageCode` all of them. */
export const deleteTemplate = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ templateId: documentIdSchema, languageCode: z.optional(createRequiredTextSchema(16)) }),

  async handleRequest({ templateId, languageCode }, context) {
    const template = await getDocument(getTemplateRef(context.workspaceRef, templateId));
    if (!template) {
      return;
    }
    const externalId = findLanguage(template, languageCode)?.externalId;
    if (languageCode ? externalId : isSubmittedTemplate(template)) {
      await deleteAtProvider(context, template, externalId);
    }
    const isKept = ({ code }) => languageCode !== undefined && code !== languageCode;
    await updateTemplate(
      context,
      templateId,
      (current) => current && { ...current, languages: current.languages.filter(isKept) },
    );
  },
};
