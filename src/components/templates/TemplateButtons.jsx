import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import Icon from '../Icon';
import UserText from '../UserText';
import { ICONS_BY_BUTTON_TYPE } from './templateIcons';

/** The buttons that the customer can press. They do nothing for the agent. */
export default function TemplateButtons({ buttons, palette }) {
  const { colors } = useTheme();

  return buttons.map(({ type, text }, index) => (
    <View key={index}>
      <View style={[styles.divider, { backgroundColor: colors[palette.meta] }]} />
      <View style={styles.button}>
        <Icon name={ICONS_BY_BUTTON_TYPE[type] ?? 'apps-outline'} size={17} color={palette.accent} />
        <UserText size="message" weight="medium" color={palette.accent}>
          {text}
        </UserText>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth, opacity: 0.35 },
  button: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
  },
});
