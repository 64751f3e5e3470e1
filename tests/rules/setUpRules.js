import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, doc, getFirestore, setDoc, setLogLevel } from 'firebase/firestore';

import { getBasePort, getPorts, LOOPBACK_HOST } from '../../dev/environment.js';

/** `owner` is the agent with user id "owner", who owns the document under test; `agent` does not own it. */
export const MEMBERS = ['owner', 'agent', 'supervisor', 'admin'];

const USER_FIELDS = { status: 'active', sessionVersion: 2, availability: 'available', language: 'en', role: 'agent' };

function createCallers(workspaceId) {
  const claims = { workspaceId, role: 'agent', sessionVersion: 2, firebase: { sign_in_provider: 'custom' } };
  return {
    signedOut: null,
    passwordOnly: { userId: 'owner', claims: { firebase: { sign_in_provider: 'password' } } },
    passwordWithStoredClaims: { userId: 'owner', claims: { ...claims, firebase: { sign_in_provider: 'password' } } },
    otherWorkspace: { userId: 'owner', claims: { ...claims, workspaceId: 'other', role: 'admin' } },
    revoked: { userId: 'owner', claims: { ...claims, sessionVersion: 1, role: 'admin' } },
    deactivated: { userId: 'deactivated', claims: { ...claims, role: 'admin' } },
    owner: { userId: 'owner', claims },
    agent: { userId: 'agent', claims },
    supervisor: { userId: 'supervisor', claims: { ...claims, role: 'supervisor' } },
    admin: { userId: 'admin', claims: { ...claims, role: 'admin' } },
  };
}

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return false;
  }
}

// One client serves the whole file; `withSecurityRulesDisabled` would start a new one for each call.
function connectWithoutRules({ projectId, emulators }) {
  const database = getFirestore(initializeApp({ projectId }, projectId));
  connectFirestoreEmulator(database, emulators.firestore.host, emulators.firestore.port, { mockUserToken: 'owner' });
  return database;
}

/** Loads firestore.rules into a project of the test file's own, with one workspace at `workspaces/shop`. */
export function setUpRules() {
  let environment;
  let databasesByCaller;
  let databaseWithoutRules;

  async function storeDocuments(fieldsByPath) {
    await Promise.all(
      Object.entries(fieldsByPath).map(([path, fields]) => setDoc(doc(databaseWithoutRules, path), fields)),
    );
  }

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID().slice(0, 18)}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: getPorts(getBasePort()).firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    databaseWithoutRules = connectWithoutRules(environment);
    databasesByCaller = Object.entries(createCallers('shop')).map(([name, caller]) => {
      const context = caller
        ? environment.authenticatedContext(caller.userId, caller.claims)
        : environment.unauthenticatedContext();
      return [name, context.firestore()];
    });
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await storeDocuments({
      ...Object.fromEntries(MEMBERS.map((userId) => [`workspaces/shop/users/${userId}`, USER_FIELDS])),
      'workspaces/shop/users/deactivated': { ...USER_FIELDS, status: 'deactivated' },
      'workspaces/other/users/owner': USER_FIELDS,
    });
  });

  afterAll(() => Promise.all([environment.cleanup(), deleteApp(databaseWithoutRules.app)]));

  /** Sends `sendRequest(database)` as each kind of caller in turn, and returns the names of those allowed. */
  async function listAllowedCallers(sendRequest) {
    const allowedCallers = [];
    for (const [name, database] of databasesByCaller) {
      if (await isAllowed(sendRequest(database))) {
        allowedCallers.push(name);
      }
    }
    return allowedCallers;
  }

  return { storeDocuments, listAllowedCallers };
}
