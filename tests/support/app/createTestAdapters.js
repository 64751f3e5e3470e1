import { randomUUID } from 'node:crypto';

import { createFakeConnectivity } from '../../../dev/fakes/createFakeConnectivity';
import { createFakeKeyValueStorage } from '../../../dev/fakes/createFakeKeyValueStorage';
import { createFakeLayoutDirection } from '../../../dev/fakes/createFakeLayoutDirection';

/** One phone's fakes. They outlast a restart of the app; a fake's test-only methods are under `controls`. */
export function createTestAdapters() {
  return {
    keyValueStorage: createFakeKeyValueStorage(),
    generateId: randomUUID,
    connectivity: createFakeConnectivity(),
    layoutDirection: createFakeLayoutDirection(),
  };
}
