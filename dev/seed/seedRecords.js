import { randomUUID } from 'node:crypto';

import { encodeWithUpdatedAt } from '../../functions/src/database/documents.js';
import { DEMO_COMPANIES, DEMO_CONTACT_NOTES, DEMO_CONTACTS, DEMO_TICKETS } from './demoRecords.js';
import { runOperationInProcess } from './inProcessCalls.js';

const HOUR_MS = 3600000;

/** Adds companies, contact details, notes and tickets. Call it after the conversations have created their contacts. */
export async function seedRecords({ services, workspaceRef, membersById }) {
  const startOfHour = Math.floor(Date.now() / HOUR_MS) * HOUR_MS;
  const contacts = await workspaceRef.collection('contacts').get();
  const findContactId = (name) => contacts.docs.find((contact) => contact.get('name') === name).id;

  function runOperation(operationName, input, { memberId = 'selin', hoursAgo = 0 } = {}) {
    const getNow = () => Date.now() - hoursAgo * HOUR_MS;
    return runOperationInProcess({ ...services, getNow }, membersById[memberId], operationName, input);
  }

  function seedContact({ name, ...changes }) {
    return changes.phones
      ? runOperation('createContact', { name, ...changes })
      : runOperation('updateContact', { contactId: findContactId(name), changes });
  }

  function seedNote({ contactName, hoursAgo, ...note }) {
    const fields = { ...note, contactId: findContactId(contactName), createdAt: startOfHour - hoursAgo * HOUR_MS };
    return workspaceRef.collection('contactNotes').add(encodeWithUpdatedAt(fields));
  }

  await Promise.all(DEMO_COMPANIES.map((company) => runOperation('createCompany', company)));
  await Promise.all([...DEMO_CONTACTS.map(seedContact), ...DEMO_CONTACT_NOTES.map(seedNote)]);

  for (const { contactName, hoursAgo, dueInHours, steps = [], ...fields } of DEMO_TICKETS) {
    const dueAt = dueInHours ? startOfHour + dueInHours * HOUR_MS : null;
    const { ticketId } = await runOperation(
      'createTicket',
      { ...fields, contactId: findContactId(contactName), dueAt },
      { hoursAgo },
    );
    for (const [index, { memberId, comment, changes }] of steps.entries()) {
      const author = { memberId, hoursAgo: hoursAgo - index - 1 };
      await (comment
        ? runOperation('addTicketComment', { ticketId, commentId: randomUUID(), body: comment }, author)
        : runOperation('updateTicket', { ticketId, changes }, author));
    }
  }
}
