import { getChannelPolicy } from '@dostika/domain/channelPolicies';
import { getCommentReplyRefusalReason, REPLY_VISIBILITIES } from '@dostika/domain/comments';
import { findMessageViolation } from '@dostika/domain/messageLimits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import Button from '../../../components/Button';
import SegmentedControl from '../../../components/SegmentedControl';
import Sheet from '../../../components/Sheet';
import TextField from '../../../components/TextField';
import UserText from '../../../components/UserText';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDraft } from '../../../hooks/useDraft';
import { useErrorText } from '../../../hooks/useErrorText';
import { useNow } from '../../../hooks/useNow';
import { usePlatformAdapters } from '../../../hooks/usePlatformAdapters';
import { useToast } from '../../../hooks/useToast';
import { replyToComment } from '../../../store/comments/commentThunks';
import { SPACING } from '../../../theme/metrics';

function ReplyForm({ comment, replyId, now, onSent }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const getErrorText = useErrorText();
  const { text, setText } = useDraft(`comments/${comment.id}`);
  const [visibility, setVisibility] = useState(comment.status === 'hidden' ? 'private' : 'public');
  const body = text.trim();
  const reason = getCommentReplyRefusalReason(comment, visibility, now);
  const violation = reason
    ? { reason }
    : findMessageViolation(getChannelPolicy(comment.channelType), { body, attachments: [] });

  async function sendReply() {
    await dispatch(replyToComment({ commentId: comment.id, replyId, visibility, body }));
    setText('');
    showToast(t('comments.replySent'));
    onSent();
  }
  const sending = useAsyncAction(sendReply, { isErrorInline: true });

  return (
    <View style={styles.form}>
      <UserText isParagraph color="textSecondary" numberOfLines={3}>
        {comment.body}
      </UserText>
      <SegmentedControl
        options={REPLY_VISIBILITIES.map((value) => ({ value, label: t(`comments.visibilities.${value}`) }))}
        value={visibility}
        onChange={setVisibility}
      />
      <TextField
        multiline
        label={t('comments.replyLabel')}
        hint={t(`comments.visibilityHints.${visibility}`)}
        errorText={violation ? getErrorText(violation) : sending.errorText}
        value={text}
        onChangeText={setText}
      />
      <Button
        label={t('thread.send')}
        isPending={sending.isPending}
        isDisabled={body === '' || Boolean(violation)}
        onPress={sending.runAction}
      />
    </View>
  );
}

export default function CommentReplySheet({ comment, onClose }) {
  const { t } = useTranslation();
  const now = useNow();
  const { generateId } = usePlatformAdapters();
  const [replyId] = useState(() => generateId());

  return (
    <Sheet title={t('comments.replyTo', { name: comment.authorName || t('common.unnamedCustomer') })} onClose={onClose}>
      <ReplyForm comment={comment} replyId={replyId} now={now} onSent={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
