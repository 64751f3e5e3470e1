import { encodeWithUpdatedAt, getDocument } from '../../functions/src/database/documents.js';
import { CLOSE_PREFIX, MESSAGE_PREFIX } from '../../functions/src/teamOverview/conversationCounters.js';
import { incrementCounters } from '../../functions/src/teamOverview/counters.js';
import { listIntervals } from '../../functions/src/teamOverview/periods.js';
import { createRandom } from './createRandom.js';

const MINUTE_MS = 60000;
const HOUR_MS = 60 * MINUTE_MS;
// Sunday first.
const WEEKDAY_LOADS = [0.45, 1.3, 1.1, 1, 0.95, 1.15, 0.7];
const DAILY_AMOUNTS = {
  [`${MESSAGE_PREFIX}whatsapp`]: 46,
  [`${MESSAGE_PREFIX}instagram`]: 19,
  [`${MESSAGE_PREFIX}facebook`]: 8,
  [`${MESSAGE_PREFIX}livechat`]: 14,
  [`${MESSAGE_PREFIX}email`]: 10,
  [`${CLOSE_PREFIX}Delivery`]: 9,
  [`${CLOSE_PREFIX}Product question`]: 6,
  [`${CLOSE_PREFIX}Return`]: 4,
  [`${CLOSE_PREFIX}Payment`]: 2,
  [CLOSE_PREFIX]: 3,
  responseCount: 24,
};
// Null is a missed call.
const OUTCOME_CODE_IDS = ['resolved', 'resolved', 'resolved', 'followUp', 'followUp', 'sale', 'noAnswer', null, null];
const DAILY_CALL_COUNT = 7;

function createCall(random, dayStart) {
  const outcomeCodeId = random.pickElement(OUTCOME_CODE_IDS);
  const isAnswered = outcomeCodeId !== null && outcomeCodeId !== 'noAnswer';
  return {
    userId: random.pickElement(['selin', 'kerem', 'omar']),
    direction: outcomeCodeId === 'noAnswer' ? 'out' : 'in',
    status: outcomeCodeId ? 'ended' : 'missed',
    number: `+90535${1000000 + random.getInteger(9000000)}`,
    contactId: null,
    contactName: '',
    startedAt: dayStart + 9 * HOUR_MS + random.getInteger(9 * HOUR_MS),
    durationSec: isAnswered ? 40 + random.getInteger(300) : 0,
    outcomeCodeId,
    note: '',
    isCallbackPending: false,
  };
}

/** Gives the 29 days before today calls and counters, in one commit. The counted messages are not created. */
export async function seedStatistics({ services, workspaceRef }) {
  const random = createRandom(30);
  const batch = services.firestore.batch();
  const { timeZone } = await getDocument(workspaceRef);

  for (const { start, date } of listIntervals(timeZone, 30, services.getNow()).slice(0, -1)) {
    const load = WEEKDAY_LOADS[new Date(date).getUTCDay()];
    const varyAmount = (amount) => Math.round(amount * load * (0.75 + random.getFraction() / 2));
    const amounts = Object.fromEntries(
      Object.entries(DAILY_AMOUNTS).map(([name, amount]) => [name, varyAmount(amount)]),
    );
    const responseMs = amounts.responseCount * varyAmount(8 * MINUTE_MS);
    incrementCounters(batch, workspaceRef, start + 12 * HOUR_MS, { ...amounts, responseMs });

    const calls = Array.from({ length: varyAmount(DAILY_CALL_COUNT) }, () => createCall(random, start));
    calls.forEach((call) => batch.create(workspaceRef.collection('calls').doc(), encodeWithUpdatedAt(call)));
  }
  await batch.commit();
}
