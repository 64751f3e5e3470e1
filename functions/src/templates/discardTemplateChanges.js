import { createRequiredTextSchema, documentIdSchema } from '@dostika/domain/schemas';
import * as z from 'zod/mini';

import { getRequiredLanguage, replaceLanguage, updateTemplate } from './templateStore.js';

/** Returns a submitted language to the content that Meta has. */
export const discardTemplateChanges = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ templateId: documentIdSchema, languageCode: createRequiredTextSchema(16) }),

  async handleRequest({ templateId, languageCode }, context) {
    await updateTemplate(context, templateId, (template) => {
      const language = getRequiredLanguage(template, languageCode);
      return language.externalId ? replaceLanguage(template, { ...language, draft: null }) : null;
    });
  },
};
