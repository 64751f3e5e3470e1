const FALLBACK_LANGUAGE = 'en';

/** `texts` maps each language to its strings by key. A string's `{{name}}` takes `values.name`, as plain text. */
export function translateText(texts, language, key, values = {}) {
  const template = texts[language]?.[key] ?? texts[FALLBACK_LANGUAGE][key];
  return template.replace(/{{(\w+)}}/g, (placeholder, name) => values[name]);
}
