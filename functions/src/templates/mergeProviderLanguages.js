import { createTemplateLanguage } from '@dostika/domain/templates';

// Meta's list can lag behind a submission.
const LISTING_DELAY_MS = 5 * 60 * 1000;

function mergeLanguage(language, providerLanguage, readAt) {
  if (language.changedAt > readAt) {
    return language;
  }
  if (providerLanguage) {
    return {
      ...language,
      ...providerLanguage,
      // Meta does not return the sample files.
      samples: { ...language.samples, ...providerLanguage.samples },
      reviewNote: providerLanguage.status === language.status ? language.reviewNote : '',
    };
  }
  if (language.draft) {
    return { ...language, externalId: null, status: 'draft', rejectReason: null, reviewNote: '' };
  }
  return language.status === 'pending' && language.changedAt > readAt - LISTING_DELAY_MS ? language : null;
}

/** Applies what Meta listed at `readAt` to the stored languages. Unsubmitted work and later changes are kept. */
export function mergeProviderLanguages(storedLanguages, providerLanguages, readAt) {
  const findByCode = (languages, { code }) => languages.find((language) => language.code === code);
  return [
    ...storedLanguages.map((language) => mergeLanguage(language, findByCode(providerLanguages, language), readAt)),
    ...providerLanguages.filter((language) => !findByCode(storedLanguages, language)).map(createTemplateLanguage),
  ].filter(Boolean);
}
