import { storePbxSecret } from '../../functions/src/calls/rotatePbxSecret.js';
import { FAKE_SIP_PASSWORD } from '../fakes/calls/createFakePbx.js';
import { FAKE_PBX_SECRET } from '../servers/pbx/postPbxEvent.js';
import { runOperationInProcess } from './inProcessCalls.js';

/** Gives a workspace the settings that the fake PBX accepts, and each of `members` its password. */
export async function connectFakePbx({ services, workspaceRef, admin }, members) {
  const settings = { webSocketUrl: 'wss://pbx.kumsal.example:8089/ws', domain: 'pbx.kumsal.example' };
  await runOperationInProcess(services, admin, 'savePhoneSystem', settings);
  await storePbxSecret({ ...services, workspaceRef }, FAKE_PBX_SECRET);
  for (const { id: userId, extension } of members) {
    await runOperationInProcess(services, admin, 'saveSipAccount', { userId, extension, password: FAKE_SIP_PASSWORD });
  }
}
