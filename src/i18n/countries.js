import { getCallingCode, PHONE_COUNTRIES } from '@dostika/domain/phoneNumbers';
import { normalizeSearchText } from '@dostika/domain/searchText';
import { alpha2ToAlpha3, getName, langs, registerLocale } from 'i18n-iso-countries';
import ar from 'i18n-iso-countries/langs/ar.json';
import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import ru from 'i18n-iso-countries/langs/ru.json';
import tr from 'i18n-iso-countries/langs/tr.json';
import uz from 'i18n-iso-countries/langs/uz.json';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);
// A calling code that several countries share stands for one of these.
const MAIN_COUNTRIES = ['AU', 'CW', 'FI', 'GB', 'GP', 'IT', 'MA', 'NO', 'RE', 'RU', 'SH', 'US'];

// Hermes has no Intl.DisplayNames.
[ar, de, en, es, fr, ru, tr, uz].forEach((locale) => registerLocale(locale));

/** A territory that has a calling code but no ISO 3166 entry is named by its code. */
export function getCountryName(country, language) {
  return getName(country, language) ?? country;
}

export function getCountryFlag(country) {
  return String.fromCodePoint(...[...country].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET));
}

function getSpellingKey(spelling) {
  return normalizeSearchText(spelling).replace(/[^\p{L}\d]/gu, '');
}

function listSpellings(country) {
  const names = langs().flatMap((language) => getName(country, language, { select: 'all' }));
  return [...names, country, alpha2ToAlpha3(country), getCallingCode(country)].filter(Boolean);
}

let countriesBySpelling = null;

/** Returns the country that `text` names in any of the app's languages, or by its ISO 3166 or calling code. */
export function findCountry(text) {
  countriesBySpelling ??= new Map(
    [...PHONE_COUNTRIES, ...MAIN_COUNTRIES].flatMap((country) =>
      listSpellings(country).map((spelling) => [getSpellingKey(spelling), country]),
    ),
  );
  return countriesBySpelling.get(getSpellingKey(text));
}
