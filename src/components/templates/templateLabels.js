// Each language is named in itself, as in the language setting. Hermes has no Intl.DisplayNames.
const NATIVE_LANGUAGE_NAMES = {
  ar: 'العربية',
  az: 'Azərbaycanca',
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fa: 'فارسی',
  fr: 'Français',
  hi: 'हिन्दी',
  id: 'Bahasa Indonesia',
  it: 'Italiano',
  kk: 'Қазақша',
  nl: 'Nederlands',
  pl: 'Polski',
  pt: 'Português',
  ru: 'Русский',
  tr: 'Türkçe',
  uk: 'Українська',
  uz: 'Oʻzbekcha',
  zh: '中文',
};

/** Converts `en_US` to "English (US)". */
export function getTemplateLanguageName(code) {
  const [language, region] = code.split('_');
  const name = NATIVE_LANGUAGE_NAMES[language] ?? language.toUpperCase();
  return region ? `${name} (${region})` : name;
}

/** Converts the name `order_shipped` to "Order shipped". */
export function getTemplateTitle({ name }) {
  return name.charAt(0).toUpperCase() + name.slice(1).replaceAll('_', ' ');
}
