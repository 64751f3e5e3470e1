import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import Button from '../../../components/Button';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useToast } from '../../../hooks/useToast';
import { moderateComment } from '../../../store/comments/commentThunks';
import { SPACING } from '../../../theme/metrics';
import { useScreenSize } from '../../../theme/useScreenSize';

function ActionButton({ icon, ...buttonProps }) {
  const { isNarrow } = useScreenSize();
  return <Button variant="text" icon={isNarrow ? undefined : icon} {...buttonProps} />;
}

function MoveButton({ commentId, targetStatus, ...buttonProps }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const move = useAsyncAction(async () => {
    await dispatch(moderateComment(commentId, targetStatus));
    showToast(t('comments.moved', { list: t(`comments.statuses.${targetStatus}`) }));
  });

  return <ActionButton isPending={move.isPending} onPress={move.runAction} {...buttonProps} />;
}

export default function CommentActions({ comment: { id, status }, onReply }) {
  const { t } = useTranslation();

  return (
    <View style={styles.actions}>
      <ActionButton icon="arrow-undo-outline" label={t('thread.reply')} onPress={onReply} />
      {status === 'hidden' ? (
        <MoveButton commentId={id} targetStatus="new" icon="eye-outline" label={t('comments.unhide')} />
      ) : (
        <MoveButton commentId={id} targetStatus="hidden" icon="eye-off-outline" label={t('comments.hide')} />
      )}
      {['new', 'flagged'].includes(status) && (
        <MoveButton commentId={id} targetStatus="done" icon="checkmark" label={t('comments.markDone')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.sm },
});
