import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { createAttachmentFiles } from './createAttachmentFiles';
import { createMediaPicker } from './createMediaPicker';
import { createOAuthBrowser } from './createOAuthBrowser';
import { createPortableAdapters } from './createPortableAdapters';
import { createSystemNotifications } from './createSystemNotifications';
import DateTimePicker from './DateTimePicker';
import EmailWebView from './EmailWebView';
import RichTextEditor from './RichTextEditor';

export function createNativeAdapters(firebaseSettings) {
  return {
    ...createPortableAdapters(firebaseSettings, getReactNativePersistence(AsyncStorage)),
    DateTimePicker,
    EmailWebView,
    RichTextEditor,
    attachmentFiles: createAttachmentFiles(),
    mediaPicker: createMediaPicker(),
    oauthBrowser: createOAuthBrowser(),
    systemNotifications: createSystemNotifications(),
  };
}
