import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../../components/AppText';
import { playSelectionHaptic } from '../../../components/haptics';
import Touchable from '../../../components/Touchable';
import { RADII, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

const KEY_ROWS = ['123', '456', '789', '*0#'];
const LETTERS_BY_KEY = { 2: 'ABC', 3: 'DEF', 4: 'GHI', 5: 'JKL', 6: 'MNO', 7: 'PQRS', 8: 'TUV', 9: 'WXYZ' };
const MIN_TALL_SCREEN_HEIGHT = 760;

/**
 * The twelve keys, left to right in every language, above a row with `centerAction` and `sideAction`.
 * With `hasPlus`, a long press on 0 enters "+".
 */
export default function Keypad({ hasPlus = false, centerAction, sideAction, onKeyPress }) {
  const { t } = useTranslation();
  const { colors, isRtl } = useTheme();
  const isTallScreen = useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT;
  const keySize = isTallScreen ? 76 : 60;
  const rowStyle = isRtl ? styles.reversedRow : styles.row;

  function enterKey(key) {
    playSelectionHaptic();
    onKeyPress(key);
  }

  function renderKey(key) {
    const isPlusKey = hasPlus && key === '0';
    const caption = isPlusKey ? '+' : LETTERS_BY_KEY[key];
    return (
      <View key={key} style={styles.cell}>
        <Touchable
          aria-label={key}
          accessibilityHint={isPlusKey ? t('dialpad.plusHint') : undefined}
          style={[styles.key, { width: keySize, height: keySize, backgroundColor: colors.surface }]}
          onPress={() => enterKey(key)}
          onLongPress={isPlusKey ? () => enterKey('+') : undefined}
        >
          <AppText textDirection="ltr" allowFontScaling={false} style={styles.digit}>
            {key}
          </AppText>
          {/\d/.test(key) && (
            <AppText
              size="micro"
              color="textSecondary"
              textDirection="ltr"
              allowFontScaling={false}
              style={styles.letters}
            >
              {caption}
            </AppText>
          )}
        </Touchable>
      </View>
    );
  }

  return (
    <View style={[styles.keypad, { gap: isTallScreen ? SPACING.lg : SPACING.sm }]}>
      {KEY_ROWS.map((keys) => (
        <View key={keys} style={rowStyle}>
          {[...keys].map(renderKey)}
        </View>
      ))}
      <View style={rowStyle}>
        <View style={styles.cell} />
        <View style={styles.cell}>{centerAction}</View>
        <View style={styles.cell}>{sideAction}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { alignItems: 'center' },
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
  cell: { width: 104, alignItems: 'center', justifyContent: 'center' },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  digit: { fontSize: 30, lineHeight: 34 },
  letters: { height: 15, letterSpacing: 1.5 },
});
