import { randomUUID } from 'node:crypto';

import { getBasePort } from '../../dev/environment.js';
import { createTestWorkspace } from './createTestWorkspace.js';
import { startInProcessBackend } from './startInProcessBackend.js';

/**
 * Runs the handlers in this process, against the emulators and a fake Meta server of the test file's own.
 * The file also has its own Firebase project, in which no trigger fires.
 */
export function setUpBackend() {
  const backend = {
    createWorkspace: (workspaceFields) => createTestWorkspace(backend.services, workspaceFields),
  };

  beforeAll(async () => {
    const serviceOptions = {
      basePort: getBasePort(),
      projectId: `demo-${randomUUID().slice(0, 18)}`,
      logger: { info: jest.fn(), warn: jest.fn(), error: jest.fn() },
    };
    Object.assign(backend, await startInProcessBackend(serviceOptions));
  });

  afterEach(() => jest.restoreAllMocks());

  afterAll(() => backend.stopBackend());

  return backend;
}
