import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import Icon from '../Icon';
import UserText from '../UserText';

/** A line above a bubble's content: its author, or how the message came about. */
export default function BubbleLabel({ icon, text, color }) {
  return (
    <View style={styles.label}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <UserText size="caption" weight="medium" color={color} numberOfLines={1}>
        {text}
      </UserText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
