import { getLocales } from 'expo-localization';

import { BUNDLES_BY_LANGUAGE } from './locales';

export const FALLBACK_LANGUAGE = 'en';

/** Each language in its own words, so that a user can leave one that they cannot read. */
export const LANGUAGE_NAMES = {
  tr: 'Türkçe',
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  ru: 'Русский',
  es: 'Español',
  ar: 'العربية',
  uz: 'Oʻzbekcha',
};

export const LANGUAGE_OPTIONS = Object.keys(BUNDLES_BY_LANGUAGE).map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

/** Returns `preferredLanguage` when it is translated, otherwise the device's first translated language. */
export function resolveLanguage(preferredLanguage) {
  const candidates = [preferredLanguage, ...getLocales().map(({ languageCode }) => languageCode)];
  return candidates.find((language) => language in BUNDLES_BY_LANGUAGE) ?? FALLBACK_LANGUAGE;
}

export function getLanguageDirection(language) {
  return language === 'ar' ? 'rtl' : 'ltr';
}
