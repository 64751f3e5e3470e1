import { encodeFields } from '@dostika/domain/documentCodec';
import { createMessage, getMessagesPath } from '@dostika/domain/messages';
import { act, screen } from '@testing-library/react-native';

import { createWorkspace } from '../support/app/devBackend';
import { interceptOperation } from '../support/app/network';
import { launchSignedIn } from '../support/app/phone';
import { fillField, pressControl } from '../support/app/userActions';
import { waitUntil } from '../support/waitUntil';

// An agent's phone caches no conversation of a colleague, so only the server finds these.
async function openSearch() {
  const workspace = await createWorkspace();
  const { agent, otherAgent, createConversation, runPendingJobs } = workspace;
  await createConversation({ name: 'Elif Şahin', assignee: otherAgent, body: 'The zipper is broken' });
  await createConversation({ name: 'Jonas Weber', assignee: otherAgent, body: 'The invoice is wrong' });
  await runPendingJobs();
  await launchSignedIn(agent);
  await pressControl('Search');
}

test("a match in a colleague's conversation opens at that message, behind 60 newer ones", async () => {
  const { agent, otherAgent, workspaceRef, createConversation, runPendingJobs } = await createWorkspace();
  const { id: conversationId, lastMessageAt } = await createConversation({
    assignee: otherAgent,
    body: 'The zipper is broken',
  });
  await Promise.all(
    Array.from({ length: 60 }, (_, index) => {
      const message = createMessage({ conversationId, direction: 'in', body: 'Newer', at: lastMessageAt + index + 1 });
      return workspaceRef.collection(getMessagesPath(conversationId)).add(encodeFields(message));
    }),
  );
  await runPendingJobs();
  await launchSignedIn(agent);
  await pressControl('Search');

  await fillField('Search everything', 'brok zip');
  await pressControl('Elif Şahin');

  expect(await screen.findByRole('article', { name: 'The zipper is broken' })).toBeOnTheScreen();
});

test('a late response to an earlier query does not replace the results', async () => {
  await openSearch();
  let releaseResponse;
  interceptOperation('searchWorkspace', async (sendRequest) => {
    const body = await (await sendRequest()).json();
    await new Promise((resolve) => {
      releaseResponse = resolve;
    });
    return { status: 200, json: async () => body };
  });
  await fillField('Search everything', 'zipper');
  await waitUntil(() => Boolean(releaseResponse));
  await fillField('Search everything', 'invoice');
  await screen.findByText('Jonas Weber');

  await act(async () => releaseResponse());

  expect(screen.getByText('Jonas Weber')).toBeOnTheScreen();
  expect(screen.queryByText('Elif Şahin')).not.toBeOnTheScreen();
});

test('offline, the search finds an earlier message of a cached conversation', async () => {
  const { agent, createConversation, receiveMessage } = await createWorkspace();
  const { customer } = await createConversation({ assignee: agent, body: 'The zipper is broken' });
  await receiveMessage({ ...customer, body: 'Any news?' });
  const phone = await launchSignedIn(agent);
  await phone.waitUntilCached('The zipper is broken');
  await phone.setOnline(false);

  await pressControl('Search');
  await fillField('Search everything', 'zipper');

  expect(await screen.findByText('The zipper is broken')).toBeOnTheScreen();
});
