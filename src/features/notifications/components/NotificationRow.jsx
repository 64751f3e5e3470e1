import { StyleSheet, View } from 'react-native';

import IconTile from '../../../components/IconTile';
import { NOTIFICATION_ICONS } from '../../../components/notificationIcons';
import Touchable from '../../../components/Touchable';
import UserText from '../../../components/UserText';
import { SPACING } from '../../../theme/metrics';

export default function NotificationRow({ notification: { kind, title, body, isRead }, trailing, ...props }) {
  return (
    <Touchable style={styles.row} {...props}>
      <IconTile
        icon={NOTIFICATION_ICONS[kind] ?? 'notifications-outline'}
        tone={isRead ? 'neutral' : 'accent'}
        size={44}
      />
      <View style={styles.text}>
        <UserText size="title" weight={isRead ? 'regular' : 'semibold'} numberOfLines={1}>
          {title}
        </UserText>
        <UserText color="textSecondary" numberOfLines={2}>
          {body}
        </UserText>
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
