import { isDeepStrictEqual } from 'node:util';

import Papa from 'papaparse';

import { createRandom } from '../../dev/seed/createRandom.js';
import { guessColumnFields } from './contactColumns.js';
import { formatContactsCsv } from './contactExport.js';
import { convertContactRow } from './contactRows.js';
import { readContactTable } from './contactTable.js';
import { formatPhoneNumber, normalizePhoneNumber } from './phoneNumbers.js';
import { normalizeSearchText } from './searchText.js';
import { createTemplateDraft } from './templateDrafts.js';
import { listDraftViolations } from './templateValidation.js';
import { isWithinWorkingHours } from './workingHours.js';

const SAMPLE_COUNT = 300;

/** Returns the seeded samples for which `isSatisfied` is false. */
function findCounterexamples(createSample, isSatisfied) {
  const random = createRandom(1);
  return Array.from({ length: SAMPLE_COUNT }, () => createSample(random)).filter((sample) => !isSatisfied(sample));
}

function joinRandomParts(random, parts, count) {
  return Array.from({ length: count }, () => random.pickElement(parts)).join('');
}

describe('phone numbers', () => {
  const createMobileDigits = (random) => `532${joinRandomParts(random, [...'0123456789'], 7)}`;

  test('any prefix and separators give the same E.164 number', () => {
    function createTypedNumber(random) {
      const digits = createMobileDigits(random);
      const groups = [digits.slice(0, 3), digits.slice(3, 6), digits.slice(6)];
      return {
        digits,
        text:
          random.pickElement(['', '0', '+90 ', '0090 ']) +
          groups.join(random.pickElement(['', ' ', '-', '.', '\u00A0'])),
      };
    }

    expect(
      findCounterexamples(createTypedNumber, ({ digits, text }) => normalizePhoneNumber(text, 'TR') === `+90${digits}`),
    ).toEqual([]);
  });

  test('a formatted number reads back unchanged, whatever the default country', () => {
    const readsBack = (digits) => normalizePhoneNumber(formatPhoneNumber(`+90${digits}`), 'DE') === `+90${digits}`;

    expect(findCounterexamples(createMobileDigits, readsBack)).toEqual([]);
  });
});

describe('search normalization', () => {
  const createWord = (random) => joinRandomParts(random, [...'açğıİiöşüßäéñœёйЖأآىةoʻ'], 8);

  test.each([
    ['normalizing again', normalizeSearchText],
    ['upper case', (word) => word.toUpperCase()],
    ['decomposed letters', (word) => word.normalize('NFD')],
  ])('is unchanged by %s', (description, transformWord) => {
    expect(
      findCounterexamples(createWord, (word) => normalizeSearchText(transformWord(word)) === normalizeSearchText(word)),
    ).toEqual([]);
  });
});

describe('CSV import', () => {
  function readRows(text) {
    const { headers, rows } = readContactTable(Buffer.from(text));
    const options = { columnFields: guessColumnFields(headers), defaultCountry: 'TR' };
    return rows.map(({ cells }) => convertContactRow(cells, options));
  }

  const createText = (random) => `${joinRandomParts(random, [...'aşЖع,;|"\'=+@:'], 3)} ${random.getInteger(10)}`;

  test('any delimiter, line ending, quoting and preamble give the same contact', () => {
    function createFile(random) {
      const name = `Ece ${createText(random)}`;
      const newline = random.pickElement(['\n', '\r\n', '\r']);
      const preamble = random.pickElement(['', '\uFEFF', `Customers, 2027${newline}${newline}`]);
      const format = {
        newline,
        delimiter: random.pickElement([...',;\t|']),
        quotes: random.pickElement([true, false]),
      };
      return { name, text: preamble + Papa.unparse([{ Name: name, Phone: '0532 111 22 33' }], format) };
    }

    function isReadCorrectly({ name, text }) {
      const contacts = readRows(text).map(({ contact }) => [contact?.name, contact?.phones]);
      return isDeepStrictEqual(contacts, [[name, ['+905321112233']]]);
    }

    expect(findCounterexamples(createFile, isReadCorrectly)).toEqual([]);
  });

  test('an exported contact imports unchanged', () => {
    const createFields = (random) => ({
      name: createText(random),
      phones: ['+905321112233', '+4915123456789'].slice(random.getInteger(3)),
      emails: ['ece@example.org'].slice(random.getInteger(2)),
      companyName: createText(random),
      tags: [createText(random), 'vip'],
    });
    const readsBack = (fields) =>
      isDeepStrictEqual(readRows(formatContactsCsv([{ ...fields, id: 'c1' }])), [
        { contact: { ...fields, contactId: 'c1' } },
      ]);

    expect(findCounterexamples(createFields, readsBack)).toEqual([]);
  });

  test('malformed text gives a reason for the file or a result for each row', () => {
    const parts = ['Name', 'Phone', 'Email', 'ece@example.org', '+905321112233', '9E+11', ...',;"\n\t\0 '];

    function hasExplainedResult(text) {
      try {
        return readRows(text).every(({ contact, refusal }) => contact ?? refusal.reason);
      } catch (error) {
        return error.name === 'CsvError';
      }
    }

    expect(findCounterexamples((random) => joinRandomParts(random, parts, 12), hasExplainedResult)).toEqual([]);
  });
});

test('an accepted template body numbers its variables from 1 without a gap', () => {
  const createBody = (random) =>
    `Hi ${joinRandomParts(random, ['{{1}} ', '{{2}} ', '{{3}} ', '{{', 'your order ', 'is here '], 4)}now`;

  function isRefusedOrSequential(body) {
    const draft = createTemplateDraft({ name: 'offer', body, bodySamples: ['a', 'b', 'c'] });
    const numbers = [...new Set(body.match(/\d/g))].map(Number).sort();
    return listDraftViolations(draft).length > 0 || numbers.every((number, index) => number === index + 1);
  }

  expect(findCounterexamples(createBody, isRefusedOrSequential)).toEqual([]);
});

test('at any time, exactly one of a daily shift and its overnight complement is open', () => {
  const createCase = (random) => ({
    timeZone: random.pickElement(['Europe/Berlin', 'Asia/Tashkent', 'America/Santiago', 'Asia/Kolkata']),
    start: `0${random.getInteger(10)}:30`,
    end: `${12 + random.getInteger(12)}:15`,
    now: Date.UTC(2027, 0, 1) + random.getInteger(365 * 96) * 900000,
  });

  function isExactlyOneOpen({ timeZone, start, end, now }) {
    const isOpen = (open, close) =>
      isWithinWorkingHours(
        { timeZone, closedDates: [], workingHours: [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open, close })) },
        now,
      );
    return isOpen(start, end) !== isOpen(end, start);
  }

  expect(findCounterexamples(createCase, isExactlyOneOpen)).toEqual([]);
});
