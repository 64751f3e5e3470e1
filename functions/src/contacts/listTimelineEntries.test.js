import { createContactFixture } from '../../../tests/support/createContactFixture.js';
import { setUpBackend } from '../../../tests/support/setUpBackend.js';

const backend = setUpBackend();

// Every two records of each kind share a time, so ties cross page boundaries.
async function createLongTimeline() {
  const { agent, runOperationAs, storeDocuments } = createContactFixture(await backend.createWorkspace());
  const createFields = (index) => ({ contactId: 'one', createdAt: Math.floor(index / 2) });
  await Promise.all([storeDocuments('tickets', 15, createFields), storeDocuments('contactNotes', 15, createFields)]);
  return (input) => runOperationAs(agent, 'listTimelineEntries', { contactId: 'one', ...input });
}

test('pages hold every entry once, newest first', async () => {
  const listEntries = await createLongTimeline();

  const firstPage = await listEntries();
  const secondPage = await listEntries({ cursor: firstPage.nextCursor });

  const entries = [...firstPage.entries, ...secondPage.entries];
  const times = entries.map(({ at }) => at);
  expect([entries.length, new Set(entries.map(({ id }) => id)).size]).toEqual([30, 30]);
  expect(times).toEqual([...times].sort((first, second) => second - first));
  expect(secondPage.nextCursor).toBeNull();
});

test('filters by kind', async () => {
  const listEntries = await createLongTimeline();

  const { entries } = await listEntries({ kind: 'note' });

  expect(entries.map(({ kind }) => kind)).toEqual(Array(15).fill('note'));
});

test("an agent sees a colleague's conversation in the timeline of a company with 40 contacts", async () => {
  const fixture = createContactFixture(await backend.createWorkspace());
  const companyId = await fixture.createCompany();
  await fixture.storeDocuments('contacts', 39, () => ({ companyId }));
  // This id sorts last, beyond the 30 values of one `in` filter.
  await fixture.createContact({ contactId: 'last', companyId, phones: [{ number: '+905551112233' }] });
  const { id } = await fixture.createConversation({ waId: '905551112233', assignee: fixture.otherAgent });

  const { entries } = await fixture.runOperationAs(fixture.agent, 'listTimelineEntries', { companyId });

  expect(entries).toMatchObject([{ kind: 'conversation', id, record: { assigneeId: fixture.otherAgent.id } }]);
});
