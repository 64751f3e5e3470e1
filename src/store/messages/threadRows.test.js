import { buildThreadRows } from './threadRows';

function createMessageAt(isoTime, fields) {
  return { id: isoTime, direction: 'in', type: 'text', at: Date.parse(isoTime), ...fields };
}

test('starts a day at local midnight', () => {
  const messages = ['2027-01-08T20:58Z', '2027-01-08T20:59Z', '2027-01-08T21:00Z'].map((time) => createMessageAt(time));

  expect(buildThreadRows(messages.reverse(), []).map((row) => row.isFirstOfDay)).toEqual([true, false, true]);
});

test('starts a group after 5 minutes or a change of sender', () => {
  const messages = [
    createMessageAt('2027-01-08T10:00Z'),
    createMessageAt('2027-01-08T10:04Z'),
    createMessageAt('2027-01-08T10:09Z'),
    createMessageAt('2027-01-08T10:10Z', { direction: 'out' }),
  ];

  expect(buildThreadRows(messages.reverse(), []).map((row) => row.isFirstInGroup)).toEqual([true, false, true, true]);
});

test('shows a message once while it is both stored and in the outbox', () => {
  const message = createMessageAt('2027-01-08T10:00Z', { direction: 'out' });

  const rows = buildThreadRows([message], [{ id: message.id, document: message, status: 'pending' }]);

  expect(rows).toMatchObject([{ message: { id: message.id, deliveryStatus: 'pending' } }]);
});
