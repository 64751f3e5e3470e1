export const FAKE_PBX_SECRET = 'development-pbx-secret';

/** Posts an event as a PBX does, and returns the response. */
export function postPbxEvent({ functionsUrl, workspaceId, secret = FAKE_PBX_SECRET }, pbxEvent) {
  return fetch(`${functionsUrl}/receivePbxEvent/${workspaceId}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${secret}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(pbxEvent),
  });
}
