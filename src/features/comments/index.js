import CommentsScreen from './screens/CommentsScreen';

export const COMMENT_SCREENS = { Comments: CommentsScreen };
