import { getCountries, getCountryCallingCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';

export const PHONE_COUNTRIES = getCountries();

/** Returns `text` in E.164, reading a national number as one of `country`, or null when it is not a valid number. */
export function normalizePhoneNumber(text, country) {
  const phoneNumber = parsePhoneNumberFromString(text.trim(), { defaultCountry: country, extract: false });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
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
