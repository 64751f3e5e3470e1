import { screen, waitFor } from '@testing-library/react-native';

import { createTemplate, DEMO_TEMPLATES } from '../../dev/seed/demoTemplates';
import { createWorkspace } from '../support/app/devBackend';
import { openOwnConversation } from '../support/app/openOwnConversation';
import { launchSignedIn } from '../support/app/phone';
import { fillField, pressControl } from '../support/app/userActions';

async function openExpiredConversation() {
  const workspace = await openOwnConversation({ at: Date.now() - 25 * 3600000 });
  await createTemplate(workspace.workspaceRef, workspace.channel, DEMO_TEMPLATES.orderShipped);
  return workspace;
}

test('acceptance 3: 25 hours after the last inbound message, free text is disabled and templates are offered', async () => {
  await openExpiredConversation();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();

  await pressControl('Choose a template');

  expect(await screen.findByRole('button', { name: 'Order shipped' })).toBeOnTheScreen();
});

test('templates are listed offline although the picker was never opened', async () => {
  const { phone } = await openExpiredConversation();
  await phone.restartApp();
  await phone.waitUntilCached(DEMO_TEMPLATES.orderShipped.name);
  await phone.setOnline(false);

  await pressControl('Elif Şahin');
  await pressControl('Choose a template');

  expect(await screen.findByRole('button', { name: 'Order shipped' })).toBeOnTheScreen();
});

test('a template is sent once every value is filled in, and the thread shows what the customer saw', async () => {
  const { listDeliveredMessages } = await openExpiredConversation();
  await pressControl('Choose a template');
  await pressControl('Order shipped');
  await fillField('Header · Value 1', '58190');
  await pressControl('Türkçe');
  await fillField('Text · Value 1', 'Elif');
  await fillField('Text · Value 2', 'cuma');
  await pressControl('Send to Elif Şahin');
  await screen.findByText('The template needs this value.');

  await fillField('Kargoyu izle · End of the link', 'TR1');
  await pressControl('Send to Elif Şahin');

  expect(await screen.findByRole('article', { name: 'Kargoyu izle' })).toHaveTextContent(
    /58190 numaralı.*Merhaba Elif/,
  );
  await waitFor(async () =>
    expect(await listDeliveredMessages()).toMatchObject([{ template: { language: { code: 'tr' } } }]),
  );
});

test('a conversation that is started with a typed number appears in Mine', async () => {
  const { agent, channel, workspaceRef, listDeliveredMessages } = await createWorkspace();
  await createTemplate(workspaceRef, channel, DEMO_TEMPLATES.followUp);
  await launchSignedIn(agent);

  await pressControl('New conversation');
  await fillField('Or type a WhatsApp number', '0555 111 22 33');
  await pressControl('Choose a template');
  await pressControl('Follow up');
  await fillField('Text · first name', 'Ece');
  await pressControl(/^Send to/);
  await screen.findByText('You started this conversation');
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: /^Hello Ece/ })).toBeOnTheScreen();
  await waitFor(async () => expect(await listDeliveredMessages()).toMatchObject([{ to: '+905551112233' }]));
});
