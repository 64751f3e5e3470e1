import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import StatusPill from '../../../components/StatusPill';
import BubbleCard from '../../../components/thread/BubbleCard';
import { BUBBLE_PALETTES } from '../../../components/thread/bubblePalettes';
import UserText from '../../../components/UserText';
import { useNow } from '../../../hooks/useNow';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useFormatters } from '../../../i18n/useFormatters';
import { SPACING } from '../../../theme/metrics';
import CommentActions from './CommentActions';
import CommentReply from './CommentReply';
import PostCard from './PostCard';

export default function CommentRow({ comment, onReply }) {
  const { t } = useTranslation();
  const { formatListTime } = useFormatters();
  const now = useNow();
  const openUrl = useOpenUrl();
  const { id, authorName, channelType, body, mediaUrl, matchedKeyword, post, replies } = comment;

  return (
    <View style={styles.row}>
      <View>
        <Avatar id={authorName} name={authorName} channelType={channelType} size={40} />
      </View>
      <View style={styles.content}>
        <View style={styles.line}>
          <UserText size="title" weight="semibold" numberOfLines={1}>
            {authorName || t('common.unnamedCustomer')}
          </UserText>
          <AppText size="caption" color="textSecondary">
            {formatListTime(comment.at, now)}
          </AppText>
        </View>
        {Boolean(body) && (
          <UserText isParagraph selectable size="message">
            {body}
          </UserText>
        )}
        {/^https?:/.test(mediaUrl) && (
          <BubbleCard
            palette={BUBBLE_PALETTES.in}
            icon="image-outline"
            title={t('comments.openMedia')}
            onPress={() => openUrl(mediaUrl)}
          />
        )}
        {matchedKeyword && (
          <View style={styles.line}>
            <StatusPill
              tone="warning"
              icon="funnel-outline"
              maxWidth={240}
              label={t('comments.matchedKeyword', { keyword: matchedKeyword })}
            />
          </View>
        )}
        {post && <PostCard post={post} onOpenUrl={openUrl} />}
        {replies.map((reply) => (
          <CommentReply key={reply.id} reply={reply} />
        ))}
        <CommentActions key={id} comment={comment} onReply={onReply} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  content: { flex: 1, gap: SPACING.xs },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
});
