import { TICKET_STATUSES } from '@dostika/domain/tickets';

import { setUpBackend } from '../../../tests/support/setUpBackend.js';
import { getUserRef } from '../database/references.js';
import { getTicketRef } from './ticketWrites.js';

const backend = setUpBackend();

/** The supervisor creates one ticket. `assigneeName` names a member of the test workspace. */
async function createTicketFixture({ assigneeName, ...fields } = {}) {
  const workspace = await backend.createWorkspace();
  const { supervisor, runOperationAs, readDocument, listDocuments } = workspace;
  const assigneeId = workspace[assigneeName]?.id ?? null;
  const { ticketId } = await runOperationAs(supervisor, 'createTicket', {
    subject: 'Late delivery',
    assigneeId,
    ...fields,
  });

  return {
    ...workspace,
    ticketId,
    updateTicketAs: (member, changes) => runOperationAs(member, 'updateTicket', { ticketId, changes }),
    addCommentAs: (member) =>
      runOperationAs(member, 'addTicketComment', { ticketId, commentId: 'one', body: 'Shipped' }),
    readTicket: () => readDocument(`tickets/${ticketId}`),
    listActivity: () => listDocuments(`tickets/${ticketId}/activity`),
  };
}

test('concurrent tickets get consecutive numbers', async () => {
  const { agent, runOperationAs } = await backend.createWorkspace();

  const results = await Promise.all(
    ['A', 'B', 'C', 'D'].map((subject) => runOperationAs(agent, 'createTicket', { subject })),
  );

  expect(results.map(({ number }) => number).sort()).toEqual([1001, 1002, 1003, 1004]);
});

test('a repeated request returns the same ticket', async () => {
  const { supervisor, runOperationAs, ticketId } = await createTicketFixture();

  expect(await runOperationAs(supervisor, 'createTicket', { ticketId, subject: 'Late delivery' })).toEqual({
    ticketId,
    number: 1001,
  });
});

test('a repeated request keeps what was edited since the first', async () => {
  const { supervisor, runOperationAs, ticketId, readTicket } = await createTicketFixture();

  await runOperationAs(supervisor, 'createTicket', { ticketId, subject: 'Late delivery', description: 'Order 58190' });

  expect(await readTicket()).toMatchObject({ description: 'Order 58190' });
});

test.each([
  ['open', ['pending', 'resolved']],
  ['pending', ['open', 'resolved']],
  ['resolved', ['closed']],
  ['closed', ['open']],
])('status %s moves only to %j', async (initialStatus, expected) => {
  const { agent, workspaceRef, ticketId, updateTicketAs } = await createTicketFixture();
  const candidates = TICKET_STATUSES.filter((status) => status !== initialStatus);
  const outcomes = [];

  for (const status of candidates) {
    await getTicketRef(workspaceRef, ticketId).update({ status: initialStatus });
    outcomes.push(
      await updateTicketAs(agent, { status }).then(
        () => status,
        (error) => error.details.reason,
      ),
    );
  }

  expect(outcomes.filter((outcome) => outcome !== 'invalid-transition')).toEqual(expected);
});

test('taking an urgent ticket clears isUrgentUnassigned', async () => {
  const { agent, updateTicketAs, readTicket } = await createTicketFixture({ priority: 'urgent' });

  await updateTicketAs(agent, { assigneeId: agent.id });

  expect(await readTicket()).toMatchObject({ assigneeId: agent.id, isUrgentUnassigned: false });
});

test('of two agents who take a ticket at once, one is refused', async () => {
  const { agent, otherAgent, updateTicketAs } = await createTicketFixture();

  const results = await Promise.allSettled(
    [agent, otherAgent].map((member) => updateTicketAs(member, { assigneeId: member.id })),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { details: { reason: 'not-ticket-assignee' } } },
  ]);
});

test.each(['agent', 'supervisor'])("the %s hands the agent's ticket to a teammate", async (callerName) => {
  const fixture = await createTicketFixture({ assigneeName: 'agent' });

  await fixture.updateTicketAs(fixture[callerName], { assigneeId: fixture.otherAgent.id });

  expect(await fixture.readTicket()).toMatchObject({ assigneeId: fixture.otherAgent.id });
});

test('an agent cannot assign an unassigned ticket to a teammate', async () => {
  const { agent, otherAgent, updateTicketAs } = await createTicketFixture();

  await expect(updateTicketAs(agent, { assigneeId: otherAgent.id })).rejects.toMatchObject({
    details: { reason: 'insufficient-role' },
  });
});

test("an agent cannot change a teammate's ticket", async () => {
  const { agent, updateTicketAs } = await createTicketFixture({ assigneeName: 'otherAgent' });

  await expect(updateTicketAs(agent, { priority: 'low' })).rejects.toMatchObject({
    details: { reason: 'not-ticket-assignee' },
  });
});

test('a deactivated member cannot be assigned', async () => {
  const { agent, supervisor, workspaceRef, updateTicketAs } = await createTicketFixture();
  await getUserRef(workspaceRef, agent.id).update({ status: 'deactivated' });

  await expect(updateTicketAs(supervisor, { assigneeId: agent.id })).rejects.toMatchObject({
    details: { reason: 'assignee-deactivated' },
  });
});

test('a repeated change is in the history once', async () => {
  const { agent, updateTicketAs, listActivity } = await createTicketFixture();

  await updateTicketAs(agent, { priority: 'high' });
  await updateTicketAs(agent, { priority: 'high' });

  expect((await listActivity()).filter(({ authorId }) => authorId === agent.id)).toMatchObject([
    { change: { field: 'priority', from: 'normal', to: 'high' } },
  ]);
});

test('a repeated comment is stored once', async () => {
  const { agent, addCommentAs, listActivity } = await createTicketFixture();

  await Promise.all([addCommentAs(agent), addCommentAs(agent)]);

  expect((await listActivity()).filter(({ body }) => body)).toMatchObject([{ authorId: agent.id, body: 'Shipped' }]);
});

test('an assignment notifies the assignee', async () => {
  const { agent, ticketId, runPendingJobs, listPushes } = await createTicketFixture({ assigneeName: 'agent' });

  await runPendingJobs();

  expect(await listPushes()).toMatchObject([
    { userId: agent.id, payload: { title: '#1001 Late delivery', route: { name: 'Ticket', params: { ticketId } } } },
  ]);
});

test('a comment notifies the assignee and the creator', async () => {
  const { agent, otherAgent, supervisor, addCommentAs, runPendingJobs, listPushes } = await createTicketFixture({
    assigneeName: 'agent',
  });

  await addCommentAs(otherAgent);
  await runPendingJobs();

  const commentPushes = (await listPushes()).filter(({ payload }) => payload.body === 'Bora Agent: Shipped');
  expect(commentPushes.map(({ userId }) => userId).sort()).toEqual([agent.id, supervisor.id].sort());
});

test('a reopened ticket of a deactivated user becomes unassigned', async () => {
  const { agent, supervisor, workspaceRef, ticketId, updateTicketAs, readDocument } = await createTicketFixture({
    assigneeName: 'agent',
  });
  await getTicketRef(workspaceRef, ticketId).update({ status: 'closed' });
  await getUserRef(workspaceRef, agent.id).update({ status: 'deactivated' });

  await updateTicketAs(supervisor, { status: 'open' });

  expect(await readDocument(`tickets/${ticketId}`)).toMatchObject({ status: 'open', assigneeId: null });
});
