import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import Banner from '../Banner';
import Icon from '../Icon';
import Touchable from '../Touchable';

const HEIGHT = 52;

/** A pill that holds `children`, beside the round button that `action`, `{ icon, label, isDisabled?, onPress }`, describes. */
export default function ComposerFrame({ header, errorText, isNote = false, action, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const enabledColor = isNote ? colors.warning : colors.primary;
  const pillColors = isNote
    ? { backgroundColor: colors.warningContainer, borderColor: colors.warningBorder }
    : { backgroundColor: colors.incomingBubble, borderColor: colors.incomingBubble };

  return (
    <View style={[styles.composer, { paddingBottom: insets.bottom + SPACING.sm }]}>
      {errorText && <Banner message={errorText} />}
      {header}
      <View style={styles.controls}>
        <View style={[styles.pill, pillColors]}>{children}</View>
        <Touchable
          aria-label={action.label}
          disabled={action.isDisabled}
          style={[styles.button, { backgroundColor: action.isDisabled ? colors.incomingBubble : enabledColor }]}
          onPress={() => action.onPress()}
        >
          <Icon name={action.icon} size={22} color={action.isDisabled ? 'textSecondary' : 'onPrimary'} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingTop: 2 },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  pill: {
    flex: 1,
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: 3,
    borderWidth: 1,
    borderRadius: HEIGHT / 2,
  },
  button: { width: HEIGHT, height: HEIGHT, borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
