import { randomUUID } from 'node:crypto';

import { act, cleanup, render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';

import { connectToEmulators, DEV_FIREBASE_SETTINGS } from '../../../dev/app/connectToEmulators';
import { getBasePort } from '../../../dev/environment';
import { createListenerSet } from '../../../dev/fakes/createListenerSet';
import { createSessionToken, findMember } from '../../../functions/src/auth/sessions';
import { createFirebaseClient } from '../../../src/adapters/createFirebaseClient';
import { createPushGateway } from '../../../src/adapters/createPushGateway';
import App from '../../../src/App';
import { authenticateWithToken } from '../../../src/services/firebase/authentication';
import { writeStoredSession } from '../../../src/services/storage/storedSession';
import { createRecordStorage } from '../../../src/services/storage/userStorage';
import { waitUntil } from '../waitUntil';
import { createTestAdapters } from './createTestAdapters';
import { services } from './devBackend';
import { setNetworkAvailable } from './network';

const appStateListeners = createListenerSet();
AppState.addEventListener.mockImplementation((eventName, listener) => ({
  remove: appStateListeners.addListener(listener),
}));

let runningClient = null;

async function stopApp() {
  cleanup();
  if (runningClient) {
    const { app } = runningClient;
    runningClient = null;
    await deleteApp(app);
  }
}

afterEach(stopApp);

/** A phone runs the real App against the emulators. One runs at a time. */
export function createPhone() {
  const adapters = createTestAdapters();
  // Firebase Authentication stores its user under the app's name.
  const appName = randomUUID();
  let isOnline = true;

  async function storeSession(member) {
    const customToken = await createSessionToken(services.auth, await findMember(services.firestore, member.id));
    await writeStoredSession(adapters.keyValueStorage, await authenticateWithToken(runningClient, customToken));
  }

  /** With `signedInMember`, the app starts with that member's session already stored. */
  async function launchApp({ signedInMember } = {}) {
    runningClient = createFirebaseClient(DEV_FIREBASE_SETTINGS, {
      appName,
      persistence: getReactNativePersistence(adapters.keyValueStorage),
    });
    connectToEmulators(runningClient, { basePort: getBasePort() });
    if (signedInMember) {
      await storeSession(signedInMember);
    }
    if (!isOnline) {
      await disableNetwork(runningClient.firestore);
    }
    const launchAdapters = { ...adapters, firebaseClient: runningClient };
    render(<App platformAdapters={{ ...launchAdapters, pushGateway: createPushGateway(launchAdapters) }} />);
  }

  return {
    adapters,
    launchApp,
    stopApp,
    readOutboxEntries: (member) => createRecordStorage(adapters.keyValueStorage, member.id, 'outbox').readRecords(),
    waitUntilCached: (text) => waitUntil(() => adapters.database.controls.readFileText().includes(text)),

    async restartApp() {
      await stopApp();
      await launchApp();
    },

    /** `appState` is `active` or `background`. */
    setAppState: (appState) => act(async () => appStateListeners.notifyListeners(appState)),

    async setOnline(value) {
      isOnline = value;
      setNetworkAvailable(value);
      if (runningClient) {
        await (value ? enableNetwork : disableNetwork)(runningClient.firestore);
      }
      await act(async () => adapters.connectivity.controls.setOnline(value));
    },
  };
}

export async function launchSignedOut() {
  const phone = createPhone();
  await phone.launchApp();
  return phone;
}

/** Launches the app on a new phone that holds a session of `member`. */
export async function launchSignedIn(member) {
  const phone = createPhone();
  await phone.launchApp({ signedInMember: member });
  await screen.findAllByRole('tab');
  return phone;
}
