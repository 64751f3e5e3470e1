import { screen } from '@testing-library/react-native';

import { createMember } from '../../dev/seed/factories';
import { createWorkspace } from '../support/app/devBackend';
import { openFromMore } from '../support/app/openFromMore';
import { launchSignedIn } from '../support/app/phone';
import { fireWhenPresent, pressControl, scrollToListEnd } from '../support/app/userActions';

async function launchWithConversations(memberName) {
  const workspace = await createWorkspace();
  const conversations = await Promise.all(
    ['Elif', 'Mateo', 'Irina'].map((name) => workspace.createConversation({ name, assignee: workspace.agent })),
  );
  await launchSignedIn(workspace[memberName]);
  const readField = (field) =>
    Promise.all(conversations.map(async ({ id }) => (await workspace.readDocument(`conversations/${id}`))[field]));
  return { ...workspace, conversations, readField };
}

test('a bulk transfer moves only the selected conversations', async () => {
  const { agent, otherAgent, readField } = await launchWithConversations('agent');

  await fireWhenPresent(() => screen.queryByRole('button', { name: 'Elif' }), 'longPress');
  await pressControl('Mateo', 'checkbox');
  await pressControl('Transfer selected');
  await pressControl('Bora Agent', 'radio');
  await pressControl('Transfer to Bora Agent');

  expect(await screen.findByText('Transferred 2 of 2')).toBeOnTheScreen();
  expect(await readField('assigneeId')).toEqual([otherAgent.id, otherAgent.id, agent.id]);
});

test('a bulk close reports the conversation whose customer has just written', async () => {
  const { conversations, receiveMessage, readField } = await launchWithConversations('agent');
  await fireWhenPresent(() => screen.queryByRole('button', { name: 'Elif' }), 'longPress');
  await pressControl('Select all');
  await pressControl('Close selected');

  await receiveMessage({ ...conversations[1].customer, body: 'One more thing' });
  await pressControl('Close');

  expect(await screen.findByText('Closed 2 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /The customer just wrote again/ })).toHaveTextContent(/Mateo/);
  expect(await readField('status')).toEqual(['closed', 'assigned', 'closed']);
});

test("a supervisor reads the reports, then transfers all of an agent's conversations", async () => {
  const { otherAgent, readField } = await launchWithConversations('supervisor');
  await openFromMore('Team overview');

  await pressControl('Reports', 'tab');
  expect(await screen.findByLabelText('Customer messages: 3')).toBeOnTheScreen();
  await pressControl('Right now', 'tab');
  await pressControl('Transfer all from Ada Agent');
  await pressControl('Bora Agent', 'radio');
  await pressControl('Transfer to Bora Agent');

  expect(await screen.findByLabelText('Transfer all from Bora Agent')).toBeOnTheScreen();
  expect(await readField('assigneeId')).toEqual([otherAgent.id, otherAgent.id, otherAgent.id]);
});

test('the team overview counts the next page of teammates at the end of the list', async () => {
  const { services, workspaceRef, supervisor, createConversation } = await createWorkspace();
  const names = [...Array.from({ length: 11 }, (_, index) => `Teammate ${index}`), 'Zeynep Arslan'];
  const members = await Promise.all(names.map((name) => createMember(services, workspaceRef, { name })));
  await createConversation({ assignee: members.at(-1) });
  await launchSignedIn(supervisor);
  await openFromMore('Team overview');

  await scrollToListEnd('Teammates');

  expect(await screen.findByLabelText('Transfer all from Zeynep Arslan')).toBeOnTheScreen();
});
