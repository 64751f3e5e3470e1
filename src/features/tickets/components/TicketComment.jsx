import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import SendFailure from '../../../components/thread/SendFailure';
import UserText from '../../../components/UserText';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useUserName } from '../../../hooks/useUserName';
import { useFormatters } from '../../../i18n/useFormatters';
import { retryOutboxEntry } from '../../../store/outbox/outboxThunks';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

export default function TicketComment({ comment, now, onDiscard }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatListTime } = useFormatters();
  const dispatch = useDispatch();
  const { id, authorId, body, at, deliveryStatus } = comment;
  const authorName = useUserName(authorId);
  const retry = useAsyncAction(() => dispatch(retryOutboxEntry(id)));

  return (
    <View style={styles.row}>
      <Avatar id={authorId} name={authorName} size={32} />
      <View style={styles.wide}>
        <View accessible role="article" style={[styles.comment, { backgroundColor: colors.surface }]}>
          <View style={styles.byline}>
            <UserText size="label" weight="semibold" numberOfLines={1} style={styles.wide}>
              {authorName}
            </UserText>
            <AppText size="caption" color="textSecondary">
              {deliveryStatus === 'pending' ? t('unsent.waiting') : formatListTime(at, now)}
            </AppText>
          </View>
          <UserText isParagraph selectable size="message">
            {body}
          </UserText>
        </View>
        {deliveryStatus === 'failed' && (
          <SendFailure message={comment} onRetry={retry.runAction} onDiscard={onDiscard} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 6 },
  wide: { flex: 1 },
  comment: {
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.input,
    borderTopStartRadius: 3,
  },
  byline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
