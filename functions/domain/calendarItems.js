import moment from 'moment';
import * as z from 'zod/mini';

import { createRequiredTextSchema, createTextSchema, documentIdSchema, MAX_NOTE_LENGTH } from './schemas.js';

const MINUTES_PER_DAY = 24 * 60;

export const CALENDAR_ITEM_KINDS = ['appointment', 'task'];
export const MAX_ITEM_TITLE_LENGTH = 200;
export const MAX_APPOINTMENT_MS = 14 * MINUTES_PER_DAY * 60000;
export const REMINDER_MINUTES = [0, 5, 15, 30, 60, 120, MINUTES_PER_DAY, 7 * MINUTES_PER_DAY];

function checkDuration(isValidDuration, message) {
  return z.refine(({ kind, start, end }) => kind === 'task' || isValidDuration(end - start), {
    path: ['end'],
    message,
  });
}

export const calendarItemSchema = z
  .object({
    kind: z.enum(CALENDAR_ITEM_KINDS),
    title: createRequiredTextSchema(MAX_ITEM_TITLE_LENGTH),
    start: z.int(),
    end: z.nullable(z.int()),
    contactId: z.nullable(documentIdSchema),
    contactName: z.string(),
    reminderMin: z.nullable(z.int()),
    note: createTextSchema(MAX_NOTE_LENGTH),
  })
  .check(
    checkDuration((durationMs) => durationMs > 0, 'end-before-start'),
    checkDuration((durationMs) => durationMs <= MAX_APPOINTMENT_MS, 'appointment-too-long'),
  );

/** Returns the stored fields of an item. Only an appointment has an `end`, and only a task can be `done`. */
export function createCalendarItem({ kind, title, start, ownerId, ...fields }) {
  return {
    kind,
    title,
    start,
    ownerId,
    end: kind === 'appointment' ? fields.end : null,
    done: kind === 'task' && Boolean(fields.done),
    contactId: fields.contactId ?? null,
    contactName: fields.contactName ?? '',
    callbackNumber: fields.callbackNumber ?? null,
    reminderMin: fields.reminderMin ?? null,
    note: fields.note ?? '',
  };
}

export function isTaskOverdue({ kind, done, start }, now) {
  return kind === 'task' && !done && start < now;
}

/** Returns `reminderMin` as a `count` of its largest whole `unit`. */
export function getReminderOffset(reminderMin) {
  if (reminderMin % MINUTES_PER_DAY === 0) {
    return { unit: 'days', count: reminderMin / MINUTES_PER_DAY };
  }
  return reminderMin % 60 === 0 ? { unit: 'hours', count: reminderMin / 60 } : { unit: 'minutes', count: reminderMin };
}

/** Returns null without a reminder. An offset in days keeps the local time across a daylight saving change. */
export function getReminderTime({ start, reminderMin, done }) {
  if (done || reminderMin === null) {
    return null;
  }
  const { count, unit } = getReminderOffset(reminderMin);
  return moment(start).subtract(count, unit).valueOf();
}

/** A `callbackNumber` belongs to the item's contact, so it is dropped when that contact is replaced. */
export function applyItemEdits(item, edits) {
  const isContactReplaced = Boolean(item.contactId) && edits.contactId !== item.contactId;
  return { ...item, ...edits, ...(isContactReplaced && { callbackNumber: null }) };
}
