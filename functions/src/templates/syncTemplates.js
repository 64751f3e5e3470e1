import { isDeepStrictEqual } from 'node:util';

import { documentIdSchema } from '@dostika/domain/schemas';
import pMap from 'p-map';
import * as z from 'zod/mini';

import { getChannelOfType } from '../channels/requiredChannels.js';
import { callWithChannelToken } from '../channelSetup/providerRequests.js';
import { createLookupId } from '../database/references.js';
import { listGraphPages } from '../gateways/listGraphPages.js';
import { mergeProviderLanguages } from './mergeProviderLanguages.js';
import { parseTemplateDefinition } from './parseTemplateDefinition.js';
import { DELETED_PROVIDER_STATUSES } from './templateStatuses.js';
import { listStoredTemplates, updateTemplate } from './templateStore.js';

const TEMPLATE_FIELDS = 'id,name,language,status,category,components,rejected_reason';
const WRITE_CONCURRENCY = 20;

async function listDefinitions(context, channel, name) {
  const definitions = await callWithChannelToken(context, channel, (accessToken) =>
    listGraphPages(context.gateways.graphApi, {
      pathSegments: [channel.businessAccountId, 'message_templates'],
      query: { fields: TEMPLATE_FIELDS, ...(name && { name }) },
      accessToken,
    }),
  );
  // Meta's filter also matches part of a name.
  return definitions.filter(
    (definition) => (!name || definition.name === name) && !DELETED_PROVIDER_STATUSES.includes(definition.status),
  );
}

async function importTemplates(context, channel, nameFilter) {
  const readAt = context.getNow();
  const definitions = await listDefinitions(context, channel, nameFilter);
  const storedTemplates = await listStoredTemplates(context, { channelId: channel.id, name: nameFilter });
  const templatesByName = new Map(storedTemplates.map((template) => [template.name, template]));

  async function importTemplate(name) {
    const providerLanguages = definitions.filter((definition) => definition.name === name).map(parseTemplateDefinition);
    const mergeLanguages = (template) => mergeProviderLanguages(template?.languages ?? [], providerLanguages, readAt);
    const storedTemplate = templatesByName.get(name);
    if (!isDeepStrictEqual(mergeLanguages(storedTemplate), storedTemplate?.languages)) {
      await updateTemplate(context, storedTemplate?.id ?? createLookupId(channel.id, name), (template) => ({
        channelId: channel.id,
        name,
        languages: mergeLanguages(template),
      }));
    }
  }
  const names = new Set([...definitions, ...storedTemplates].map(({ name }) => name));
  await pMap(names, importTemplate, { concurrency: WRITE_CONCURRENCY, stopOnError: false });
}

export async function syncOutdatedTemplates(context, { channelId, name }) {
  const channel = await getChannelOfType(context, channelId, 'whatsapp');
  // Reconnecting synchronizes every template.
  if (channel.status === 'connected') {
    await importTemplates(context, channel, name);
  }
}

export const syncTemplates = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ channelId: documentIdSchema }),

  async handleRequest({ channelId }, context) {
    await importTemplates(context, await getChannelOfType(context, channelId, 'whatsapp'));
  },
};
