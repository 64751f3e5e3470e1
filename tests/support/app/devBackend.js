import { createEmulatorServices } from '../../../dev/backend/createEmulatorServices';
import { getBasePort, getUrls } from '../../../dev/environment';
import { createTestWorkspace } from '../createTestWorkspace';

export const services = createEmulatorServices({ basePort: getBasePort() });
// React Native defines `window`, which the client would take for a browser.
services.firestore.settings({ fallback: false });

afterAll(() => services.firestore.terminate());

/** Calls the dev console's JSON API; with a `body`, as a POST. It works while the phone is offline. */
export async function callDevConsole(path, body) {
  const options = body && {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await globalThis.nodeGlobals.fetch(`${getUrls(getBasePort()).consoleUrl}${path}`, options);
  if (!response.ok) {
    throw new Error(`The dev console answered ${path} with status ${response.status}`);
  }
  return response.json();
}

/** Creates a workspace in the project that the Functions emulator serves. */
export async function createWorkspace(workspaceFields) {
  const workspace = await createTestWorkspace(services, workspaceFields);
  const { externalAccountId } = workspace.channel;

  /** Returns the body of each send request that the fake Meta server accepted. */
  async function listDeliveredMessages() {
    return (await callDevConsole(`/api/accepted-messages/${externalAccountId}`)).map(({ body }) => body);
  }

  return {
    ...workspace,
    /** Delivers a signed webhook through the Functions emulator. */
    sendCustomerMessage: (message) => callDevConsole('/api/whatsapp-messages', { externalAccountId, ...message }),
    injectFault: (fault) => callDevConsole('/api/meta-faults', { externalAccountId, fault }),
    listDeliveredMessages,
    listDeliveredTexts: async () => (await listDeliveredMessages()).map(({ text }) => text?.body),
  };
}
