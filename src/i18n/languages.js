import { getLocales } from 'expo-localization';

import { BUNDLES_BY_LANGUAGE } from './locales';

export const FALLBACK_LANGUAGE = 'en';

/** Returns `preferredLanguage` when it is translated, otherwise the device's first translated language. */
export function resolveLanguage(preferredLanguage) {
  const candidates = [preferredLanguage, ...getLocales().map(({ languageCode }) => languageCode)];
  return candidates.find((language) => language in BUNDLES_BY_LANGUAGE) ?? FALLBACK_LANGUAGE;
}

export function getLanguageDirection(language) {
  return language === 'ar' ? 'rtl' : 'ltr';
}
