import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';

import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { PROJECT_ID } from '../../dev/environment';
import { createTeam } from '../../dev/seed/factories';
import { callDevConsole, createWorkspace } from '../support/app/devBackend';
import { dropNextRequest, holdNextRequest, interceptOperation } from '../support/app/network';
import { openFromMore } from '../support/app/openFromMore';
import { launchSignedIn, launchSignedOut } from '../support/app/phone';
import { completeEnrolment, fillField, pressControl, submitPassword } from '../support/app/userActions';

const CODE_PATTERN = /\b[A-Z2-9]{4}(-[A-Z2-9]{4}){3}\b/;

async function runOperatorCommand(scriptName, options) {
  const optionArguments = Object.entries({ project: PROJECT_ID, ...options }).map(
    ([name, value]) => `--${name}=${value}`,
  );
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [`functions/scripts/${scriptName}.js`, ...optionArguments],
    { env: process.env },
  );
  return stdout;
}

async function createAccountAndEnrol(name) {
  await pressControl('Continue');
  await fillField('Your name', name);
  await fillField('Choose a password', 'a long password');
  await pressControl('Create account');
  await completeEnrolment();
}

async function openPeople() {
  const workspace = await createWorkspace();
  await launchSignedIn(workspace.admin);
  await openFromMore('People and teams');
  return workspace;
}

async function openTeamForm() {
  const workspace = await openPeople();
  await createTeam(workspace.workspaceRef, { id: 'care', name: 'Care', members: [workspace.agent] });
  await pressControl('Teams', 'tab');
  await pressControl('Care');
  return workspace;
}

test('the operator command, run twice, leads to a first admin whose emailed invitation brings an agent to the Inbox', async () => {
  const id = randomUUID();
  const agentEmail = `agent-${id}@example.org`;
  const options = {
    id,
    name: 'Atölye',
    language: 'en',
    country: 'tr',
    'time-zone': 'Europe/Istanbul',
    'admin-email': `admin-${id}@example.org`,
  };
  await runOperatorCommand('createWorkspace', options);
  const output = await runOperatorCommand('createWorkspace', options);

  const adminPhone = await launchSignedOut();
  await pressControl('I have an invitation');
  await fillField('Invitation code', output.match(CODE_PATTERN)[0]);
  await createAccountAndEnrol('Mira Aksoy');
  await openFromMore('People and teams');
  await pressControl('Invite people');
  await fillField('Email addresses', agentEmail);
  await pressControl('Send invitations');
  await screen.findByText('Invitation sent');
  await adminPhone.stopApp();

  const mail = (await callDevConsole('/api/sent-mails')).find(({ recipients }) => recipients.includes(agentEmail));
  Linking.getInitialURL.mockResolvedValueOnce(mail.text.match(/dostika:\S+/)[0]);
  await launchSignedOut();
  await screen.findByDisplayValue(CODE_PATTERN);
  await createAccountAndEnrol('Ece Kaya');

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});

test("a sole admin enrols again with the operator's reset code", async () => {
  const { admin } = await createWorkspace();
  const output = await runOperatorCommand('resetMfa', { email: admin.email });
  await launchSignedOut();
  await submitPassword(admin);

  await fillField('Reset code', output.match(CODE_PATTERN)[0]);
  await pressControl('Continue');
  await completeEnrolment();

  expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeOnTheScreen();
});

test.each([
  ['changeUserRole', { role: 'supervisor' }, 'Your role has changed. Sign in again.'],
  ['deactivateUser', {}, 'Your account has been deactivated. Contact your admin.'],
])('after %s the phone returns to sign-in with the reason', async (operationName, fields, expectedText) => {
  const { admin, agent, runOperationAs } = await createWorkspace();
  await launchSignedIn(agent);
  await screen.findByText('No conversations yet');

  await runOperationAs(admin, operationName, { userId: agent.id, ...fields });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("an admin deactivates a user and hands over the user's conversation", async () => {
  const { agent, otherAgent, createConversation, readDocument } = await openPeople();
  const { id } = await createConversation({ assignee: agent });

  await pressControl('Ada Agent');
  await pressControl('Deactivate user');
  await pressControl(/^Move open conversations/);
  await pressControl('Bora Agent', 'radio');
  await pressControl('Deactivate');

  await waitFor(async () =>
    expect(await readDocument(`conversations/${id}`)).toMatchObject({ assigneeId: otherAgent.id }),
  );
});

test("an admin changes a user's name and role", async () => {
  const { agent, readDocument } = await openPeople();

  await pressControl('Ada Agent');
  await fillField('Name', 'Ada Yılmaz');
  await pressControl('Supervisor', 'radio');
  await pressControl('Save');
  await screen.findByText('Changes saved');

  expect(await readDocument(`users/${agent.id}`)).toMatchObject({ name: 'Ada Yılmaz', role: 'supervisor' });
});

test('an admin creates a team', async () => {
  await openPeople();

  await pressControl('Teams', 'tab');
  await pressControl('New team');
  await fillField('Team name', 'Returns');
  await pressControl('Ada Agent', 'checkbox');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Returns' })).toHaveTextContent(/1 member/);
});

test('renaming a team keeps a member who was added meanwhile', async () => {
  const { admin, agent, otherAgent, runOperationAs, readDocument } = await openTeamForm();
  const memberIds = [agent.id, otherAgent.id];
  await fillField('Team name', 'Customer care');
  await runOperationAs(admin, 'saveTeam', { teamId: 'care', name: 'Care', memberIds });
  await screen.findByRole('checkbox', { name: 'Bora Agent', checked: true });

  await pressControl('Save');

  await waitFor(async () =>
    expect(await readDocument('teams/care')).toMatchObject({ name: 'Customer care', memberIds }),
  );
});

test('a save that is answered at once closes its form without a question', async () => {
  await openTeamForm();
  await fillField('Team name', 'Customer care');
  interceptOperation('saveTeam', async () => ({ status: 200, json: async () => ({ result: null }) }));

  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'People and teams' })).toBeOnTheScreen();
});

test("a team's edits survive its failed deletion", async () => {
  await openTeamForm();
  await fillField('Team name', 'Customer care');
  dropNextRequest('deleteTeam');

  await pressControl('Delete team');
  await pressControl('Delete');
  await screen.findByRole('alert');
  await pressControl('Cancel');

  expect(await screen.findByLabelText('Team name')).toHaveDisplayValue('Customer care');
});

test('a save that finishes after the user has left its form does not close the current screen', async () => {
  await launchSignedIn((await createWorkspace()).admin);
  await openFromMore('Workspace settings');
  const releaseRequest = holdNextRequest('updateWorkspace');
  await fillField('Reply target, in minutes', '30');
  await pressControl('Save');
  await screen.findByRole('button', { name: 'Save', busy: true });
  await pressControl('Back');
  await pressControl('People and teams');

  releaseRequest();
  await screen.findByText('Changes saved');

  expect(screen.getByRole('heading', { name: 'People and teams' })).toBeOnTheScreen();
});

test('an admin changes the SLA target', async () => {
  const { admin, workspaceRef } = await createWorkspace();
  await launchSignedIn(admin);
  await openFromMore('Workspace settings');

  await fillField('Reply target, in minutes', '30');
  await pressControl('Save');
  await screen.findByText('Changes saved');

  expect((await workspaceRef.get()).get('slaTargetMinutes')).toBe(30);
});
