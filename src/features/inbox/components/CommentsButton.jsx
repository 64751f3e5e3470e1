import { COMMENT_CHANNEL_TYPES } from '@dostika/domain/comments';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import IconButton from '../../../components/IconButton';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { createCommentsQuery } from '../../../store/comments/commentQueries';
import { selectChannelTypes } from '../../../store/workspace/workspaceSelectors';
import AttentionDot from './AttentionDot';

function LiveCommentsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasWaitingComment = useLiveQuery(createCommentsQuery(['new', 'flagged'], 1)).documents.length > 0;

  return (
    <IconButton
      icon="chatbox-ellipses-outline"
      label={hasWaitingComment ? t('comments.titleWithWaiting') : t('comments.title')}
      onPress={() => navigation.navigate('Comments')}
    >
      {hasWaitingComment && <AttentionDot />}
    </IconButton>
  );
}

/** Renders nothing in a workspace without Facebook or Instagram. */
export default function CommentsButton() {
  return useSelector(selectChannelTypes).some((type) => COMMENT_CHANNEL_TYPES.includes(type)) && <LiveCommentsButton />;
}
