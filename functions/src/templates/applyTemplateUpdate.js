import { listBusinessAccountChannels } from '../channels/listBusinessAccountChannels.js';
import { addJob } from '../jobs/addJob.js';
import { listStoredTemplates, replaceLanguage, updateTemplate } from './templateStore.js';

// Meta's event times are whole seconds.
const EVENT_TIME_RESOLUTION_MS = 1000;

// Returns false when the event cannot be applied as it is: its template is unknown, or has changed since.
async function storeReview(context, channelId, { externalId, name, at, review }) {
  const [storedTemplate] = review && name ? await listStoredTemplates(context, { channelId, name }) : [];
  if (!storedTemplate) {
    return false;
  }
  return updateTemplate(context, storedTemplate.id, (template) => {
    const language = template?.languages.find((candidate) => candidate.externalId === externalId);
    const isCurrent = language && language.changedAt < at + EVENT_TIME_RESOLUTION_MS;
    return isCurrent ? replaceLanguage(template, { ...language, ...review, changedAt: context.getNow() }) : null;
  });
}

/** Templates belong to the business account, so an event concerns each of its connected numbers. */
export async function applyTemplateUpdate(services, event) {
  const { firestore } = services;
  for (const { workspaceRef, channelId } of await listBusinessAccountChannels(firestore, event.businessAccountId)) {
    const context = { ...services, workspaceRef };
    if (!(await storeReview(context, channelId, event))) {
      const batch = firestore.batch();
      addJob(batch, context, 'templatesOutdated', { channelId, name: event.name });
      await batch.commit();
    }
  }
}
