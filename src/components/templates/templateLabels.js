import { capitalizeText } from '../../i18n/capitalizeText';
import { NATIVE_LANGUAGE_NAMES } from './templateLanguages';

/** Converts `en_US` to "English (US)". */
export function getTemplateLanguageName(code) {
  const [language, region] = code.split('_');
  const name = NATIVE_LANGUAGE_NAMES[language] ?? language.toUpperCase();
  return region ? `${name} (${region})` : name;
}

/** Converts the name `order_shipped` to "Order shipped". */
export function getTemplateTitle({ name }) {
  return capitalizeText(name.replaceAll('_', ' '));
}
