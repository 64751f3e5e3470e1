import { screen } from '@testing-library/react-native';

import { createWorkspace } from './devBackend';
import { launchSignedIn } from './phone';
import { pressControl } from './userActions';

/** Signs the agent in and opens a WhatsApp conversation with Elif Şahin that the agent holds. */
export async function openOwnConversation(customerMessage) {
  const workspace = await createWorkspace();
  const conversation = await workspace.createConversation({
    name: 'Elif Şahin',
    assignee: workspace.agent,
    ...customerMessage,
  });
  const phone = await launchSignedIn(workspace.agent);
  await pressControl('Elif Şahin');
  await screen.findAllByRole('article');

  return {
    ...workspace,
    conversation,
    phone,
    readConversation: () => workspace.readDocument(`conversations/${conversation.id}`),
  };
}
