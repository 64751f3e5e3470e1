import { LANGUAGE_NAMES } from '../../i18n/languages';

export function listDistinctValues(articles, field) {
  return [...new Set(articles.map((article) => article[field]))].sort((first, second) => first.localeCompare(second));
}

export function createLanguageOptions(languages) {
  return languages.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
}
