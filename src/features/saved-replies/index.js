import SavedRepliesScreen from './screens/SavedRepliesScreen';
import SavedReplyFormScreen from './screens/SavedReplyFormScreen';

export const SAVED_REPLY_SCREENS = { SavedReplies: SavedRepliesScreen, SavedReplyForm: SavedReplyFormScreen };
