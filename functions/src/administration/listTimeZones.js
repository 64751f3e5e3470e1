import { LANGUAGES } from '@dostika/domain/administrationSchemas';
import * as z from 'zod/mini';

const ABBREVIATION_PATTERN = /^\p{Lu}+$/u;

function formatTimeZoneName(timeZone, language, timeZoneName, now) {
  const parts = new Intl.DateTimeFormat(language, { timeZone, timeZoneName }).formatToParts(now);
  return parts.find(({ type }) => type === 'timeZoneName').value;
}

// The short name is that of the zone's country or city, unless the language has an abbreviation such as "CET".
function describeTimeZone(id, language, now) {
  const shortName = formatTimeZoneName(id, language, 'shortGeneric', now);
  const name = ABBREVIATION_PATTERN.test(shortName) ? formatTimeZoneName(id, language, 'longGeneric', now) : shortName;
  return { id, name, offsetText: formatTimeZoneName(id, 'en', 'shortOffset', now) };
}

/** Hermes can neither list nor name time zones, and the server is what applies them. */
export const listTimeZones = {
  minimumRole: 'admin',
  inputSchema: z.strictObject({ language: z.optional(z.enum(LANGUAGES)) }),

  handleRequest({ language = 'en' }, { getNow }) {
    const timeZones = Intl.supportedValuesOf('timeZone')
      .filter((id) => id !== 'UTC')
      .map((id) => describeTimeZone(id, language, getNow()))
      .sort((first, second) => first.name.localeCompare(second.name, language));
    return { timeZones: [...timeZones, { id: 'UTC', name: 'UTC', offsetText: 'GMT+0' }] };
  },
};
