import { getCountries, getCountryCallingCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';

export const PHONE_COUNTRIES = getCountries();

// Numbers in these countries vary in length, so an international number without its + is also a valid national one.
const MOBILE_PREFIXES_BY_COUNTRY = { AT: /^6/, DE: /^1[5-7]/ };
const ELEVEN_DIGITS_PATTERN = /^[1-9](\D*\d){10}/;

function parseValidNumber(text, country) {
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry: country, extract: false });
  return phoneNumber?.isValid() ? phoneNumber : null;
}

function canLackPlusSign(text, country) {
  const mobilePrefix = MOBILE_PREFIXES_BY_COUNTRY[country];
  return Boolean(mobilePrefix) && !mobilePrefix.test(text) && ELEVEN_DIGITS_PATTERN.test(text);
}

/** Returns a number in E.164, reading a national one in `country`, or null when it is invalid or ambiguous. */
export function normalizePhoneNumber(untrimmedText, country) {
  const text = untrimmedText.trim();
  const international = canLackPlusSign(text, country) ? parseValidNumber(`+${text}`) : null;
  if (international) {
    return international.country === country ? international.number : null;
  }
  return parseValidNumber(text, country)?.number ?? null;
}

/** Groups the digits of an E.164 number. Anything else, such as an extension, is returned unchanged. */
export function formatPhoneNumber(number) {
  return parsePhoneNumberFromString(number)?.formatInternational() ?? number;
}

/** Returns "+90" for "TR". */
export function getCallingCode(country) {
  return `+${getCountryCallingCode(country)}`;
}

/** Returns the country of an international number, or undefined when `text` does not determine one. */
export function getPhoneCountry(text) {
  return parsePhoneNumberFromString(text)?.country;
}

/** Returns the digit sequences that people type to find an E.164 number. */
export function listPhoneSearchForms(number) {
  const digits = number.replace(/\D/g, '');
  const phoneNumber = parsePhoneNumberFromString(number);
  const nationalForms = phoneNumber
    ? [phoneNumber.nationalNumber, phoneNumber.formatNational().replace(/\D/g, '')]
    : [];
  return [digits, `00${digits}`, ...nationalForms, digits.slice(-7), digits.slice(-4)];
}
