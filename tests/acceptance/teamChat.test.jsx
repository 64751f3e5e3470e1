import { screen, waitFor, within } from '@testing-library/react-native';

import { createWorkspace } from '../support/app/devBackend';
import { openFromMore } from '../support/app/openFromMore';
import { launchSignedIn } from '../support/app/phone';
import { fillField, pressControl, sendReply } from '../support/app/userActions';
import { createGroupFixture } from '../support/createGroupFixture';

async function openGroup(memberName = 'agent') {
  const group = await createGroupFixture(await createWorkspace());
  await group.sendAs(group.owner, { body: 'The courier is late' });
  const phone = await launchSignedIn(group[memberName]);
  await openFromMore(/^Team chat/);
  await pressControl('Night shift');
  await screen.findByRole('article', { name: /The courier is late/ });
  return { ...group, phone };
}

async function toggleMember(name) {
  const wasChecked = (await screen.findByRole('checkbox', { name })).props.accessibilityState.checked;
  await pressControl(name, 'checkbox');
  await screen.findByRole('checkbox', { name, checked: !wasChecked });
}

test('two users who open their direct thread at the same moment write in one thread', async () => {
  const { agent, otherAgent, runOperationAs, listDocuments } = await createWorkspace();
  await launchSignedIn(agent);
  await openFromMore('Team chat');
  await pressControl('New chat');

  await pressControl('Bora Agent');
  const { threadId } = await runOperationAs(otherAgent, 'openDirectThread', { userId: agent.id });
  await runOperationAs(otherAgent, 'sendTeamMessage', { threadId, messageId: 'one', body: 'Lunch?' });
  await sendReply('Coming');

  expect(await screen.findByRole('article', { name: /Lunch/ })).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await listDocuments('teamThreads')).toMatchObject([{ lastMessage: { body: 'Coming' } }]),
  );
});

test('a message shows a badge on the More tab until its notification is opened', async () => {
  const { agent, owner, sendAs } = await createGroupFixture(await createWorkspace());
  await launchSignedIn(agent);
  await screen.findByText('No conversations yet');
  const findBadge = () => within(screen.getByRole('tab', { name: 'More' })).queryByText('1');

  await sendAs(owner, { body: 'Stand-up in five' });
  await waitFor(() => expect(findBadge()).toBeOnTheScreen());

  await pressControl(/Stand-up in five/, 'alert');
  await screen.findByRole('article', { name: /Stand-up in five/ });
  await pressControl('Back');
  await waitFor(() => expect(findBadge()).not.toBeOnTheScreen());
});

test('messages that are written offline are sent in order on reconnect', async () => {
  const { phone, listWrittenMessages } = await openGroup();
  await phone.setOnline(false);
  await sendReply('First');
  await sendReply('Second');

  await phone.setOnline(true);

  await waitFor(async () =>
    expect((await listWrittenMessages()).slice(1)).toMatchObject([{ body: 'First' }, { body: 'Second' }]),
  );
});

test('a file is sent with a caption that mentions a member', async () => {
  const { owner, phone, listWrittenMessages } = await openGroup();
  const { attachmentFiles, mediaPicker } = phone.adapters;
  const mime = 'application/pdf';
  mediaPicker.controls.selectFiles([
    { name: 'Rota.pdf', mime, uri: attachmentFiles.controls.createUri(Buffer.from('%PDF'), mime) },
  ]);

  await fillField('Message', '@Bo');
  await pressControl('Bora Agent');
  await pressControl('Attach');
  await pressControl('Document');
  await screen.findByLabelText('Remove Rota.pdf');
  await pressControl('Send');

  await waitFor(async () =>
    expect((await listWrittenMessages()).at(-1)).toMatchObject({
      attachments: [{ name: 'Rota.pdf' }],
      mentions: [{ userId: owner.id }],
    }),
  );
});

test('a new group opens with the chosen members', async () => {
  await launchSignedIn((await createWorkspace()).agent);
  await openFromMore('Team chat');
  await pressControl('New chat');
  await pressControl('New group');

  await fillField('Group name', 'Returns desk');
  await toggleMember('Bora Agent');
  await toggleMember('Sena Supervisor');
  await pressControl('Create group');

  expect(await screen.findByText('3 members')).toBeOnTheScreen();
});

test('the owner replaces a member', async () => {
  const { owner, supervisor, readThread } = await openGroup('owner');
  await pressControl('Night shift');
  await pressControl('Edit group');

  await toggleMember('Ada Agent');
  await toggleMember('Sena Supervisor');
  await pressControl('Save');

  await waitFor(async () => expect((await readThread()).memberIds).toEqual([owner.id, supervisor.id]));
});

test('leaving a group returns to a list without it', async () => {
  await openGroup();
  await pressControl('Night shift');

  await pressControl('Leave group');
  await pressControl('Leave');

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

test('a member who is removed loses the open thread at once', async () => {
  const { removeAgent } = await openGroup();

  await removeAgent();

  expect(await screen.findByText('You’re no longer a member of this chat.')).toBeOnTheScreen();
  expect(screen.queryByRole('article')).not.toBeOnTheScreen();
});
