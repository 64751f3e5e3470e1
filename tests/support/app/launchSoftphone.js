import { screen } from '@testing-library/react-native';

import { createFakePbx } from '../../../dev/fakes/calls/createFakePbx';
import { createFakeSoftphoneGateway } from '../../../dev/fakes/calls/createFakeSoftphoneGateway';
import { getBasePort, getUrls } from '../../../dev/environment';
import { connectFakePbx } from '../../../dev/seed/connectFakePbx';
import { postPbxEvent } from '../../../dev/servers/pbx/postPbxEvent';
import { waitUntil } from '../waitUntil';
import { createWorkspace } from './devBackend';
import { createPhone } from './phone';
import { pressControl } from './userActions';

const runningPbxs = [];

afterEach(() => runningPbxs.splice(0).forEach((pbx) => pbx.stopTimers()));

/** Opens Calls for an agent whose extension is registered with a fake PBX. The caller is the contact Elif Şahin. */
export async function launchSoftphone() {
  const workspace = await createWorkspace();
  const { agent, workspaceRef } = workspace;
  await connectFakePbx(workspace, [agent]);
  const { contactId } = await workspace.runOperationAs(agent, 'createContact', {
    name: 'Elif Şahin',
    phones: [{ number: '0555 111 22 33', country: 'TR' }],
  });
  const eventTarget = { functionsUrl: getUrls(getBasePort()).functionsUrl, workspaceId: workspaceRef.id };
  const pbx = createFakePbx({ postEvent: (pbxEvent) => postPbxEvent(eventTarget, pbxEvent) });
  runningPbxs.push(pbx);

  const phone = createPhone();
  phone.adapters.softphoneGateway = createFakeSoftphoneGateway(pbx.openConnection);
  await phone.launchApp({ signedInMember: agent });
  await pressControl('Calls', 'tab');
  await screen.findByText('Extension 1001 · Ready');

  const ringExtension = () => pbx.ringExtension({ extension: agent.extension, from: '05551112233' });
  return {
    ...workspace,
    contactId,
    phone,
    pbx,
    systemCalls: phone.adapters.systemCalls,
    ringExtension,
    async answerCall() {
      await ringExtension();
      await pressControl('Answer');
      await screen.findByRole('timer');
    },
    waitForCall: (status) =>
      waitUntil(async () => (await workspace.listDocuments('calls')).find((call) => call.status === status)),
  };
}
