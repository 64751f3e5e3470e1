import { configure } from '@testing-library/react-native';

import { WAIT_TIMEOUT_MS } from '../waitUntil';
import { StreamingXmlHttpRequest } from './StreamingXmlHttpRequest';

Object.assign(globalThis, globalThis.nodeGlobals, { XMLHttpRequest: StreamingXmlHttpRequest });

// React Native sets this. Without it React Navigation assumes a server, and updates its listeners after each commit
// instead of within it.
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' }, configurable: true });

// React reads the clock for each component, and the preset's mock function would record every call.
globalThis.performance.now = Date.now;

// Hermes lacks these, so code that uses them must fail here too.
['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].forEach((name) => delete Intl[name]);
Object.defineProperty(globalThis, 'crypto', { value: undefined });

// Libraries print these under Jest, where they have no native views and no UI thread.
const LIBRARY_NOISE_PATTERN =
  /InteractionManager has been deprecated|find the scrollable node handle|callbacks in the gesture are worklets|not wrapped in act/;
// Killing the app in a test rejects its open requests, which on a phone would end with the process.
const KILLED_APP_PATTERN = /Firestore shutting down|instance was deleted|client has already been terminated/;
for (const level of ['warn', 'error']) {
  const printMessage = console[level];
  console[level] = (message, ...details) => {
    if (!LIBRARY_NOISE_PATTERN.test(message) && !KILLED_APP_PATTERN.test(message?.cause ?? message)) {
      printMessage(message, ...details);
    }
  };
}

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

// Listeners update the app whenever the emulators answer, as on a phone, so updates cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
