import { applyItemEdits, calendarItemSchema, getReminderTime, MAX_APPOINTMENT_MS } from './calendarItems.js';

// Tests run in Europe/Istanbul, whose clocks last went forward on 27 March 2016 at 03:00.
const MORNING_AFTER_CHANGE = Date.parse('2016-03-27T09:00+03:00');
const VALUES = {
  kind: 'appointment',
  title: 'Review',
  start: 10,
  end: 20,
  contactId: null,
  contactName: '',
  reminderMin: 0,
  note: '',
};

test('a reminder one day before keeps the local time across a daylight saving change', () => {
  expect(getReminderTime({ start: MORNING_AFTER_CHANGE, reminderMin: 1440 })).toBe(
    Date.parse('2016-03-26T09:00+02:00'),
  );
});

test('a reminder in minutes counts elapsed time across a daylight saving change', () => {
  const start = Date.parse('2016-03-27T04:10+03:00');

  expect(getReminderTime({ start, reminderMin: 30 })).toBe(Date.parse('2016-03-27T02:40+02:00'));
});

test.each([
  [{ title: ' ' }, 'title', 'required'],
  [{ end: 9 }, 'end', 'end-before-start'],
  [{ end: 10 }, 'end', 'end-before-start'],
  [{ end: 11 + MAX_APPOINTMENT_MS }, 'end', 'appointment-too-long'],
])('%j is an error of the field %s', (changes, field, message) => {
  expect(calendarItemSchema.safeParse({ ...VALUES, ...changes }).error.issues).toMatchObject([
    { path: [field], message },
  ]);
});

test('the end of a task is not checked', () => {
  expect(calendarItemSchema.safeParse({ ...VALUES, kind: 'task', end: 9 }).success).toBe(true);
});

test.each([
  ['elif', 'elif', '+905551112233'],
  [null, 'elif', '+905551112233'],
  ['elif', 'derya', null],
])('editing contactId from %s to %s gives callbackNumber %s', (contactId, editedContactId, expectedNumber) => {
  const item = applyItemEdits({ contactId, callbackNumber: '+905551112233' }, { contactId: editedContactId });

  expect(item.callbackNumber).toBe(expectedNumber);
});
