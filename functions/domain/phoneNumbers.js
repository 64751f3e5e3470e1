import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Returns `text` in E.164, reading a national number as one of `country`, or null when it is not a valid number. */
export function normalizePhoneNumber(text, country) {
  const phoneNumber = parsePhoneNumberFromString(text.trim(), { defaultCountry: country, extract: false });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Groups the digits of an E.164 number. Anything else, such as an extension, is returned unchanged. */
export function formatPhoneNumber(number) {
  return parsePhoneNumberFromString(number)?.formatInternational() ?? number;
}
