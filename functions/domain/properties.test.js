import { createRandom } from '../../dev/seed/createRandom.js';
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
