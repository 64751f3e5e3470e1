import { randomUUID } from 'node:crypto';

import { createFakeCallAdapters } from '../../../dev/fakes/calls/createFakeCallAdapters';
import { createFakePbx } from '../../../dev/fakes/calls/createFakePbx';
import { createFakeAttachmentFiles } from '../../../dev/fakes/createFakeAttachmentFiles';
import { createFakeConnectivity } from '../../../dev/fakes/createFakeConnectivity';
import { createFakeDatabase } from '../../../dev/fakes/createFakeDatabase';
import { createFakeKeyValueStorage } from '../../../dev/fakes/createFakeKeyValueStorage';
import { createFakeLayoutDirection } from '../../../dev/fakes/createFakeLayoutDirection';
import { createFakeMediaPicker } from '../../../dev/fakes/createFakeMediaPicker';
import { createFakeOAuthBrowser } from '../../../dev/fakes/createFakeOAuthBrowser';
import { createFakeSystemNotifications } from '../../../dev/fakes/createFakeSystemNotifications';
import FakeDateTimePicker from '../../../dev/fakes/FakeDateTimePicker';
import FakeEmailWebView from '../../../dev/fakes/FakeEmailWebView';
import FakeRichTextEditor from '../../../dev/fakes/FakeRichTextEditor';

/** One phone's fakes. They outlast a restart of the app; a fake's test-only methods are under `controls`. */
export function createTestAdapters() {
  return {
    ...createFakeCallAdapters({ openPbxConnection: createFakePbx({ postEvent: jest.fn() }).openConnection }),
    keyValueStorage: createFakeKeyValueStorage(),
    generateId: randomUUID,
    attachmentFiles: createFakeAttachmentFiles({
      readBytes: async (uri) => Buffer.from(uri.split(',')[1], 'base64'),
      createUri: (bytes, mime) => `data:${mime};base64,${Buffer.from(bytes).toString('base64')}`,
    }),
    connectivity: createFakeConnectivity(),
    mediaPicker: createFakeMediaPicker(),
    oauthBrowser: createFakeOAuthBrowser(),
    database: createFakeDatabase(),
    DateTimePicker: FakeDateTimePicker,
    EmailWebView: FakeEmailWebView,
    RichTextEditor: FakeRichTextEditor,
    layoutDirection: createFakeLayoutDirection(),
    systemNotifications: createFakeSystemNotifications({ pushToken: 'test-push-token' }),
  };
}
