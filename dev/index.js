import '@expo/metro-runtime';
import './app/setUpPreviewDirection';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

import { createNativeAdapters } from '../src/adapters/createNativeAdapters';
import App from '../src/App';
import { connectToEmulators, DEV_FIREBASE_SETTINGS } from './app/connectToEmulators';
import { createDevOAuthBrowser } from './app/createDevOAuthBrowser';
import { createPreviewAdapters } from './app/createPreviewAdapters';
import { openPbxSocket } from './app/openPbxSocket';
import PreviewFrame from './app/PreviewFrame';
import { DEFAULT_BASE_PORT, getUrls } from './environment';
import { createFakeCallAdapters } from './fakes/calls/createFakeCallAdapters';

// The screenshot script runs a backend on ports of its own, and sets the global.
const basePort = Number(globalThis.DOSTIKA_BASE_PORT ?? process.env.EXPO_PUBLIC_BASE_PORT ?? DEFAULT_BASE_PORT);
const isPreview = Platform.OS === 'web';
const host = isPreview ? globalThis.location.hostname : Constants.expoConfig.hostUri?.split(':')[0];

const platformAdapters = {
  ...(isPreview ? createPreviewAdapters : createNativeAdapters)(DEV_FIREBASE_SETTINGS),
  oauthBrowser: createDevOAuthBrowser(host),
  // Neither Expo Go nor a browser has the native call libraries.
  ...createFakeCallAdapters({
    openPbxConnection: (handlers) => openPbxSocket(getUrls(basePort, host).pbxUrl, handlers),
  }),
};
connectToEmulators(platformAdapters.firebaseClient, { host, basePort });

function DevApp() {
  const app = <App platformAdapters={platformAdapters} />;
  return isPreview ? <PreviewFrame>{app}</PreviewFrame> : app;
}

// In the preview, an OAuth popup returns to this page only to hand its result to the window that opened it.
const isOAuthPopup = Boolean(globalThis.opener) && maybeCompleteAuthSession().type === 'success';
if (!isOAuthPopup) {
  registerRootComponent(DevApp);
}
