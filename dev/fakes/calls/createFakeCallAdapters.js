import { createFakeKeyValueStorage } from '../createFakeKeyValueStorage.js';
import { createFakeSoftphoneGateway } from './createFakeSoftphoneGateway.js';
import { createFakeSystemCalls } from './createFakeSystemCalls.js';

export function createFakeCallAdapters({ openPbxConnection, ...systemCallOptions } = {}) {
  const { getItem, setItem, removeItem } = createFakeKeyValueStorage();
  return {
    softphoneGateway: createFakeSoftphoneGateway(openPbxConnection),
    systemCalls: createFakeSystemCalls(systemCallOptions),
    secureStorage: { getItem, setItem, removeItem },
  };
}
