import { browserLocalPersistence } from 'firebase/auth';

import { createMediaPicker } from '../../src/adapters/createMediaPicker';
import { createPortableAdapters } from '../../src/adapters/createPortableAdapters';
import { createFakeAttachmentFiles } from '../fakes/createFakeAttachmentFiles';
import { createFakeConnectivity } from '../fakes/createFakeConnectivity';
import { createFakeSystemNotifications } from '../fakes/createFakeSystemNotifications';
import FakeDateTimePicker from '../fakes/FakeDateTimePicker';
import PreviewEmailWebView from './PreviewEmailWebView';
import PreviewRichTextEditor from './PreviewRichTextEditor';

// In Chromium, NetInfo misses the return from offline.
function createBrowserConnectivity() {
  const connectivity = createFakeConnectivity(navigator.onLine);
  for (const eventName of ['online', 'offline']) {
    globalThis.addEventListener(eventName, () => connectivity.controls.setOnline(navigator.onLine));
  }
  return connectivity;
}

/** The browser preview uses each production adapter that can run there, and a fake for the rest. */
export function createPreviewAdapters(firebaseSettings) {
  return {
    ...createPortableAdapters(firebaseSettings, browserLocalPersistence),
    attachmentFiles: createFakeAttachmentFiles({
      readBytes: async (uri) => (await fetch(uri)).arrayBuffer(),
      createUri: (bytes, mime) => URL.createObjectURL(new Blob([bytes], { type: mime })),
    }),
    connectivity: createBrowserConnectivity(),
    mediaPicker: createMediaPicker(),
    DateTimePicker: FakeDateTimePicker,
    EmailWebView: PreviewEmailWebView,
    RichTextEditor: PreviewRichTextEditor,
    systemNotifications: createFakeSystemNotifications({ isGranted: !globalThis.DOSTIKA_DENY_NOTIFICATIONS }),
  };
}
