import { randomUUID } from 'node:crypto';

import { createCalendarItem } from '@dostika/domain/calendarItems';
import moment from 'moment';

import { storeFile } from '../../functions/src/attachments/attachmentStore.js';
import { encodeWithUpdatedAt } from '../../functions/src/database/documents.js';
import { DEMO_ARTICLES } from './demoArticles.js';
import { runOperationInProcess } from './inProcessCalls.js';
import { SAMPLE_MEDIA } from './media/sampleMedia.js';

const MINUTE_MS = 60000;
const ISTANBUL_UTC_OFFSET = '+03:00';

// Each member gets these. `day` counts from today, and an item with `minutes` is an appointment.
const CALENDAR_ITEMS = [
  { day: -4, time: '11:00', minutes: 60, title: 'Courier contract review' },
  { day: -2, time: '16:00', title: 'Send the corrected invoice', contactName: 'Jonas Weber' },
  { day: -1, time: '10:00', minutes: 90, title: 'Team training' },
  { day: 0, time: '09:30', title: 'Send the price list', contactName: 'Burak Öztürk', done: true },
  {
    day: 0,
    time: '15:00',
    minutes: 45,
    title: 'Spring collection review',
    contactName: 'Elif Şahin',
    note: 'Bring the linen samples.',
  },
  { day: 0, time: '16:30', title: 'Call back about the invoice', contactName: 'Jonas Weber' },
  { day: 1, time: '10:00', minutes: 90, title: 'Hotel towel order', contactName: 'Murat Şahinoğlu' },
  { day: 1, time: '10:30', minutes: 90, title: 'Stock count' },
  { day: 1, time: '13:00', title: 'Confirm the exchange', contactName: 'Mateo Álvarez' },
  { day: 4, time: '14:00', minutes: 60, title: 'Showroom visit', contactName: 'Camille Roux' },
  { day: 11, time: '09:00', title: 'Prepare the monthly report' },
];

// The author of the first message starts the thread.
const TEAM_THREADS = [
  {
    name: 'Customer care',
    teammateIds: ['deniz', 'kerem', 'omar', 'lena'],
    messages: [
      { minutesAgo: 95, authorId: 'selin', body: 'Good morning! The courier comes at *17:00* today.' },
      { minutesAgo: 90, authorId: 'deniz', body: 'Thanks, I’ll tell the warehouse.' },
      { minutesAgo: 42, authorId: 'kerem', body: 'The indigo towels are back in stock', hasPhoto: true },
      {
        minutesAgo: 6,
        authorId: 'omar',
        body: '@Deniz Kaya can we reserve two for Camille?',
        mentionedUserIds: ['deniz'],
      },
    ],
  },
  {
    name: 'Spring campaign',
    teammateIds: ['selin', 'kerem'],
    messages: [{ minutesAgo: 1500, authorId: 'deniz', body: 'The catalogue goes to print on Monday.' }],
  },
  {
    teammateIds: ['selin'],
    messages: [
      { minutesAgo: 35, authorId: 'deniz', body: 'Could you approve the hotel quote?' },
      { minutesAgo: 28, authorId: 'selin', body: 'Done. 25% off, embroidery included.' },
    ],
  },
  {
    teammateIds: ['kerem'],
    messages: [{ minutesAgo: 240, authorId: 'deniz', body: 'Can you cover the phones over lunch?' }],
  },
];

async function seedCalendarItem({ workspaceRef, membersById }, { day, time, minutes, ...fields }) {
  const start = moment()
    .utcOffset(ISTANBUL_UTC_OFFSET)
    .startOf('day')
    .add(day, 'days')
    .add(moment.duration(time))
    .valueOf();
  const contacts = await workspaceRef
    .collection('contacts')
    .where('name', '==', fields.contactName ?? null)
    .get();
  const item = {
    ...fields,
    kind: minutes ? 'appointment' : 'task',
    start,
    end: minutes ? start + minutes * MINUTE_MS : null,
    contactId: contacts.docs[0]?.id,
    reminderMin: 15,
  };
  await Promise.all(
    Object.keys(membersById).map((ownerId) =>
      workspaceRef.collection('calendarItems').add(encodeWithUpdatedAt(createCalendarItem({ ...item, ownerId }))),
    ),
  );
}

async function seedTeamThread({ services, workspaceRef, membersById }, { name, teammateIds, messages }) {
  function runOperation({ authorId, minutesAgo }, operationName, input) {
    const getNow = () => Date.now() - minutesAgo * MINUTE_MS;
    return runOperationInProcess({ ...services, getNow }, membersById[authorId], operationName, input);
  }

  async function uploadPhoto(uploadedById) {
    const photo = { id: randomUUID(), ...SAMPLE_MEDIA['sample-image'](), name: 'towel.png' };
    await storeFile({ ...services, workspaceRef }, { ...photo, uploadedById });
    return { id: photo.id };
  }

  const { threadId } = await (name
    ? runOperation(messages[0], 'createTeamGroup', { requestId: 'demo', name, teammateIds })
    : runOperation(messages[0], 'openDirectThread', { userId: teammateIds[0] }));
  for (const message of messages) {
    const { authorId, body, mentionedUserIds, hasPhoto } = message;
    const attachments = hasPhoto ? [await uploadPhoto(authorId)] : [];
    await runOperation(message, 'sendTeamMessage', {
      threadId,
      messageId: randomUUID(),
      body,
      mentionedUserIds,
      attachments,
    });
  }
}

/** Adds articles, calendar items and team threads. Call it after the contacts exist. */
export async function seedTeamwork(context) {
  const { services, membersById } = context;
  await Promise.all([
    ...DEMO_ARTICLES.map((article) => runOperationInProcess(services, membersById.deniz, 'createArticle', article)),
    ...CALENDAR_ITEMS.map((item) => seedCalendarItem(context, item)),
    ...TEAM_THREADS.map((thread) => seedTeamThread(context, thread)),
  ]);
}
