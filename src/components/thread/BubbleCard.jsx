import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import Icon from '../Icon';
import Touchable from '../Touchable';
import UserText from '../UserText';

/** An inset within a bubble, with a title and secondary `lines`; empty lines are skipped. */
export default function BubbleCard({ palette, icon, title, lines = [], onPress }) {
  const { colors } = useTheme();
  const Container = onPress ? Touchable : View;

  return (
    <Container style={[styles.card, { backgroundColor: colors[palette.inset] }]} onPress={onPress}>
      <Icon name={icon} color={palette.accent} />
      <View style={styles.text}>
        <UserText weight="medium" color={palette.text}>
          {title}
        </UserText>
        {lines.filter(Boolean).map((line, index) => (
          <UserText key={index} size="label" color={palette.meta}>
            {line}
          </UserText>
        ))}
      </View>
      {onPress && <Icon name="chevron-forward" size={16} color={palette.meta} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    minWidth: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: 3,
    paddingHorizontal: 10,
    paddingVertical: 10,
    borderRadius: RADII.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingEnd: SPACING.xs },
});
