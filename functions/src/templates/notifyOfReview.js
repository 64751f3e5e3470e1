import { getDocument } from '../database/documents.js';
import { translateText } from '../i18n/translateText.js';
import { notifyUsersById } from '../notifications/notifyUsers.js';
import { findLanguage, getTemplateRef, REVIEWED_STATUSES } from './templateStore.js';
import { TEMPLATE_TEXTS } from './texts.js';

export async function notifyOfReview(context, { templateId, languageCode }) {
  const template = await getDocument(getTemplateRef(context.workspaceRef, templateId));
  const { status, authorId } = findLanguage(template, languageCode) ?? {};
  if (!REVIEWED_STATUSES.includes(status)) {
    return;
  }
  await notifyUsersById(context, [authorId], {
    kind: 'templateReview',
    recordId: `${templateId}-${languageCode}`,
    route: { name: 'Template', params: { templateId, languageCode } },
    createText: (language) => ({
      title: `${template.name} (${languageCode})`,
      body: translateText(TEMPLATE_TEXTS, language, status),
    }),
  });
}
