import { getName, registerLocale } from 'i18n-iso-countries';
import ar from 'i18n-iso-countries/langs/ar.json';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import ru from 'i18n-iso-countries/langs/ru.json';
import tr from 'i18n-iso-countries/langs/tr.json';
import uz from 'i18n-iso-countries/langs/uz.json';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

// Hermes has no Intl.DisplayNames.
[ar, de, en, es, fr, ru, tr, uz].forEach((locale) => registerLocale(locale));

/** A territory that has a calling code but no ISO 3166 entry is named by its code. */
export function getCountryName(country, language) {
  return getName(country, language) ?? country;
}

export function getCountryFlag(country) {
  return String.fromCodePoint(...[...country].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET));
}
