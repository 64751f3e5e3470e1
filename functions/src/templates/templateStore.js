import { commitWithRetry, updateIfUnchanged } from '../database/commitWithRetry.js';
import { decodeRequiredSnapshot, decodeSnapshot, encodeWithUpdatedAt } from '../database/documents.js';
import { addJob } from '../jobs/addJob.js';
import { OperationError } from '../operations/OperationError.js';

export const REVIEWED_STATUSES = ['approved', 'rejected', 'paused', 'disabled'];

export function getTemplateRef(workspaceRef, templateId) {
  return workspaceRef.collection('templates').doc(templateId);
}

export async function getRequiredTemplate({ workspaceRef }, templateId) {
  return decodeRequiredSnapshot(await getTemplateRef(workspaceRef, templateId).get());
}

/** Without `name`, returns all of the channel's templates. */
export async function listStoredTemplates({ workspaceRef }, { channelId, name }) {
  const query = workspaceRef.collection('templates').where('channelId', '==', channelId);
  const templates = await (name ? query.where('name', '==', name) : query).get();
  return templates.docs.map(decodeSnapshot);
}

export function findLanguage(template, languageCode) {
  return template?.languages.find(({ code }) => code === languageCode);
}

export function getRequiredLanguage(template, languageCode) {
  const language = findLanguage(template, languageCode);
  if (!language) {
    throw new OperationError('not-found', `Template ${template?.id} has no languageCode ${languageCode}`);
  }
  return language;
}

/** Returns `template` with `language` instead of the entry that has its code, or after the others. */
export function replaceLanguage(template, language) {
  const index = template.languages.findIndex(({ code }) => code === language.code);
  const languages = index === -1 ? [...template.languages, language] : template.languages.with(index, language);
  return { ...template, languages };
}

function addReviewJobs(batch, context, storedTemplate, languages) {
  for (const { code, status, authorId } of languages) {
    if (authorId && REVIEWED_STATUSES.includes(status) && findLanguage(storedTemplate, code).status !== status) {
      addJob(batch, context, 'templateReviewed', { templateId: storedTemplate.id, languageCode: code });
    }
  }
}

/**
 * Stores `getNextTemplate(storedTemplate, batch)`, which gets null for a new template and returns null for no change.
 * A template without languages is deleted. Returns whether anything was written.
 */
export function updateTemplate(context, templateId, getNextTemplate) {
  return commitWithRetry(context.firestore, async (batch) => {
    const snapshot = await getTemplateRef(context.workspaceRef, templateId).get();
    const storedTemplate = decodeSnapshot(snapshot);
    const nextTemplate = getNextTemplate(storedTemplate, batch);
    if (!nextTemplate) {
      return false;
    }
    const { channelId, name, languages } = nextTemplate;
    if (languages.length === 0) {
      batch.delete(snapshot.ref, snapshot.exists ? { lastUpdateTime: snapshot.updateTime } : {});
      return snapshot.exists;
    }
    const fields = encodeWithUpdatedAt({ channelId, name, category: languages[0].category, languages });
    if (storedTemplate) {
      updateIfUnchanged(batch, snapshot, fields);
      addReviewJobs(batch, context, storedTemplate, languages);
    } else {
      batch.create(snapshot.ref, fields);
    }
    return true;
  });
}
