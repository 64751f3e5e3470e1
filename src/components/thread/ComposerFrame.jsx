import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import Banner from '../Banner';
import ComposerButton from './ComposerButton';

const HEIGHT = 52;

/** A pill that holds `children`, beside a ComposerButton with the props in `action`. */
export default function ComposerFrame({ header, errorText, isNote = false, action, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pillColors = isNote
    ? { backgroundColor: colors.warningContainer, borderColor: colors.warningBorder }
    : { backgroundColor: colors.incomingBubble, borderColor: colors.incomingBubble };

  return (
    <View style={[styles.composer, { paddingBottom: insets.bottom + SPACING.sm }]}>
      {errorText && <Banner message={errorText} />}
      {header}
      <View style={styles.controls}>
        <View style={[styles.pill, pillColors]}>{children}</View>
        <ComposerButton {...action} size={HEIGHT} isNote={isNote} />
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
});
