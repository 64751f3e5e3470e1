import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createWorkspace } from '../support/app/devBackend';
import { openOwnConversation } from '../support/app/openOwnConversation';
import { launchSignedIn } from '../support/app/phone';
import { fillField, pressControl, sendReply } from '../support/app/userActions';

/** Signs the agent in and opens the Tickets tab. `listTickets(workspace)` returns the tickets, oldest first. */
async function openTickets(listTickets = () => []) {
  const workspace = await createWorkspace();
  for (const ticket of listTickets(workspace)) {
    await workspace.runOperationAs(workspace.agent, 'createTicket', ticket);
  }
  const phone = await launchSignedIn(workspace.agent);
  await pressControl('Tickets', 'tab');
  return {
    ...workspace,
    phone,
    updateAsSupervisor: (ticketId, changes) =>
      workspace.runOperationAs(workspace.supervisor, 'updateTicket', { ticketId, changes }),
  };
}

async function toggleFilterValue(chipLabel, valueLabel) {
  await pressControl(chipLabel);
  await pressControl(valueLabel, 'checkbox');
  // Without layout, an earlier sheet never finishes its closing animation.
  fireEvent.press(screen.getAllByRole('button', { name: 'Done' }).at(-1));
}

function listSubjects() {
  return screen.queryAllByText(/^Case /).map(({ props }) => props.children);
}

test('acceptance 8: filtering by open, urgent and me lists only the matching ticket', async () => {
  const { updateAsSupervisor } = await openTickets(({ agent, otherAgent }) => [
    { subject: 'Case that matches', priority: 'urgent', assigneeId: agent.id },
    { subject: 'Case of a teammate', priority: 'urgent', assigneeId: otherAgent.id },
    { subject: 'Case of normal priority', assigneeId: agent.id },
    { subject: 'Case that is pending', ticketId: 'pending', priority: 'urgent', assigneeId: agent.id },
  ]);
  await updateAsSupervisor('pending', { status: 'pending' });
  await waitFor(() => expect(listSubjects()).toHaveLength(4));

  await toggleFilterValue('Status: Open, Pending', 'Pending');
  await toggleFilterValue('Priority: Any', 'Urgent');
  await pressControl('Assignee: Anyone');
  await pressControl('Me (Ada Agent)', 'radio');

  await waitFor(() => expect(listSubjects()).toEqual(['Case that matches']));
});

test('an urgent unassigned ticket is first although a whole page is newer', async () => {
  await openTickets(() => [
    { subject: 'Case that is urgent', priority: 'urgent' },
    ...Array(16).fill({ subject: 'Case that is newer' }),
  ]);

  await waitFor(() => expect(listSubjects().slice(0, 2)).toEqual(['Case that is urgent', 'Case that is newer']));
});

test("another client's change updates the open list", async () => {
  const { updateAsSupervisor } = await openTickets(() => [{ ticketId: 'one', subject: 'Late delivery' }]);
  await screen.findByText('Late delivery');

  await updateAsSupervisor('one', { priority: 'high' });

  expect(await screen.findByText('High')).toBeOnTheScreen();
});

test("another client's change updates the open detail and its history", async () => {
  const { updateAsSupervisor } = await openTickets(() => [{ ticketId: 'one', subject: 'Late delivery' }]);
  await pressControl('Late delivery');
  await screen.findByRole('button', { name: 'Status: Open' });

  await updateAsSupervisor('one', { status: 'resolved' });

  expect(await screen.findByRole('button', { name: 'Status: Resolved' })).toBeOnTheScreen();
  expect(await screen.findByText('Sena Supervisor set the status to Resolved')).toBeOnTheScreen();
});

test('the empty list creates a ticket with a contact and a due date', async () => {
  const { agent, runOperationAs, listDocuments } = await openTickets();
  const { contactId } = await runOperationAs(agent, 'createContact', { name: 'Ece Kaya' });

  await pressControl('Create ticket');
  await fillField('Subject', 'Late delivery');
  await pressControl('Contact: None');
  await pressControl('Ece Kaya');
  await pressControl('Due date: None');
  await fillField('YYYY-MM-DD HH:mm', '2030-01-15 17:00');
  await pressControl('Done');
  await pressControl('Save');
  await screen.findByRole('heading', { name: '#1001' });

  expect(await listDocuments('tickets')).toMatchObject([
    { subject: 'Late delivery', contactId, assigneeId: agent.id, dueAt: Date.parse('2030-01-15T14:00Z') },
  ]);
});

test('a ticket created from a conversation links that conversation and its contact', async () => {
  const { conversation, listDocuments } = await openOwnConversation();

  await pressControl('More options');
  await pressControl('Create ticket');
  await fillField('Subject', 'Late delivery');
  await pressControl('Save');
  await screen.findByRole('heading', { name: '#1001' });

  expect(await listDocuments('tickets')).toMatchObject([
    { conversationId: conversation.id, contactId: conversation.contactId },
  ]);
});

test('a ticket resolved on its detail screen leaves the list', async () => {
  await openTickets(() => [{ subject: 'Late delivery' }]);
  await pressControl('Late delivery');

  await pressControl('Status: Open');
  await pressControl('Resolved', 'radio');
  await screen.findByRole('button', { name: 'Status: Resolved' });
  await pressControl('Back');

  expect(await screen.findByText('No open tickets')).toBeOnTheScreen();
});

test('a comment written offline is sent on reconnect', async () => {
  const { phone, listDocuments } = await openTickets(() => [{ ticketId: 'one', subject: 'Late delivery' }]);
  await pressControl('Late delivery');
  await phone.setOnline(false);
  await sendReply('The courier has it');
  await screen.findByText('Waiting to be sent');

  await phone.setOnline(true);

  await waitFor(async () =>
    expect((await listDocuments('tickets/one/activity')).map(({ body }) => body)).toContain('The courier has it'),
  );
});

test('a ticket and its contact that were never opened are readable after an offline cold start', async () => {
  const { agent, runOperationAs } = await createWorkspace();
  const { contactId } = await runOperationAs(agent, 'createContact', { name: 'Ece Kaya', emails: ['ece@example.org'] });
  await runOperationAs(agent, 'createTicket', { subject: 'Late delivery', contactId });
  const phone = await launchSignedIn(agent);
  await phone.waitUntilCached('Late delivery');
  await phone.waitUntilCached('ece@example.org');
  await phone.stopApp();
  await phone.setOnline(false);

  await phone.launchApp();
  await pressControl('Tickets', 'tab');
  await pressControl('Late delivery');
  await pressControl('View contact');

  expect(await screen.findByText('ece@example.org')).toBeOnTheScreen();
});
