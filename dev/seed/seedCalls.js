import { identifyCaller } from '../../functions/src/calls/callerLookup.js';
import { encodeWithUpdatedAt } from '../../functions/src/database/documents.js';
import { connectFakePbx } from './connectFakePbx.js';

const MINUTE_MS = 60000;
const CALL_DEFAULTS = {
  direction: 'in',
  status: 'ended',
  durationSec: 0,
  outcomeCodeId: null,
  note: '',
  isCallbackPending: false,
};
const UNRETURNED = { status: 'missed', isCallbackPending: true };

const CALLS_BY_USER_ID = {
  deniz: [
    { minutesAgo: 38, number: '+33612345678', ...UNRETURNED },
    { minutesAgo: 95, number: '+905327418520', direction: 'out', durationSec: 168, outcomeCodeId: 'resolved' },
    {
      minutesAgo: 170,
      number: '+4915123456789',
      durationSec: 252,
      outcomeCodeId: 'followUp',
      note: 'Send the corrected invoice once accounting confirms the address.',
    },
    { minutesAgo: 215, number: '+34612345678', durationSec: 365, outcomeCodeId: 'sale' },
    { minutesAgo: 1380, number: '+905339876543', direction: 'out', outcomeCodeId: 'noAnswer' },
    { minutesAgo: 1410, number: '+905339876543', status: 'missed' },
    { minutesAgo: 1560, number: '+902125550142', durationSec: 14, outcomeCodeId: 'wrongNumber' },
    { minutesAgo: 2900, number: '102', direction: 'out', durationSec: 47, outcomeCodeId: 'resolved' },
  ],
  selin: [
    { minutesAgo: 140, number: '+998901234567', durationSec: 412, outcomeCodeId: 'sale', note: 'Sample set first.' },
    { minutesAgo: 1620, number: '+34612345678', direction: 'out', durationSec: 96, outcomeCodeId: 'followUp' },
  ],
  kerem: [
    { minutesAgo: 25, number: '+905339876543', ...UNRETURNED },
    { minutesAgo: 1500, number: '+4917612345678', durationSec: 91, outcomeCodeId: 'followUp' },
    { minutesAgo: 3000, number: '+905327418520', durationSec: 133, outcomeCodeId: 'resolved' },
  ],
  omar: [
    { minutesAgo: 65, number: '+971501234567', durationSec: 204, outcomeCodeId: 'resolved' },
    { minutesAgo: 1480, number: '+962791234567', direction: 'out', outcomeCodeId: 'noAnswer' },
  ],
};

/** Runs after the contacts exist, so that the calls are linked to them. */
export async function seedCalls({ services, workspaceRef, membersById }) {
  const members = Object.keys(CALLS_BY_USER_ID).map((userId) => membersById[userId]);
  await connectFakePbx({ services, workspaceRef, admin: membersById.deniz }, members);

  async function createCall(userId, { minutesAgo, ...fields }) {
    const { contactId, contactName } = await identifyCaller(workspaceRef, fields);
    const startedAt = services.getNow() - minutesAgo * MINUTE_MS;
    const call = { ...CALL_DEFAULTS, ...fields, userId, contactId, contactName, startedAt };
    await workspaceRef.collection('calls').add(encodeWithUpdatedAt(call));
  }
  await Promise.all(members.flatMap(({ id }) => CALLS_BY_USER_ID[id].map((call) => createCall(id, call))));
}
