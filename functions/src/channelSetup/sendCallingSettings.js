import { getRequiredPbx } from '../calls/pbxSettings.js';

const SIP_TLS_PORT = 5061;

function createEnabledSettings({ domain }) {
  const [hostname, port = SIP_TLS_PORT] = domain.split(':');
  return {
    status: 'ENABLED',
    call_icon_visibility: 'DEFAULT',
    sip: { status: 'ENABLED', servers: [{ hostname, port: Number(port) }] },
  };
}

/** Tells Meta to deliver the number's calls to the workspace's PBX over SIP, or to stop offering calls. */
export async function sendCallingSettings({ workspaceRef, gateways }, { channel, accessToken, isEnabled }) {
  const calling = isEnabled ? createEnabledSettings(await getRequiredPbx(workspaceRef)) : { status: 'DISABLED' };
  const pathSegments = [channel.externalAccountId, 'settings'];
  await gateways.graphApi.sendRequest({ method: 'POST', pathSegments, accessToken, body: { calling } });
}
