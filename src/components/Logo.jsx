import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { LIGHT_COLORS } from '../theme/colors';
import { WORDMARK_FONT } from '../theme/fonts';
import { SPACING } from '../theme/metrics';
import AppText from './AppText';

const APP_NAME = 'Dostika';
// A speech bubble in the shape of a D, with a smile. The files in assets/ show the same mark.
const BUBBLE_PATH = 'M16.5 11H24a12.5 12.5 0 0 1 0 25h-3.6l-5.3 3.9a1 1 0 0 1-1.6-.8V14a3 3 0 0 1 3-3z';
const SMILE_PATH = 'M19.5 24.5a5.2 5.2 0 0 0 10 0';

/** The wordmark, preceded by the mark when `isLarge`. */
export default function Logo({ isLarge = false }) {
  return (
    <View accessible role="heading" aria-label={APP_NAME} style={styles.logo}>
      {isLarge && (
        <Svg width={52} height={52} viewBox="0 0 48 48">
          <Rect width={48} height={48} rx={15} fill={LIGHT_COLORS.primary} />
          <Path d={BUBBLE_PATH} fill={LIGHT_COLORS.onPrimary} />
          <Path d={SMILE_PATH} fill="none" stroke={LIGHT_COLORS.primary} strokeWidth={2.6} strokeLinecap="round" />
        </Svg>
      )}
      <AppText
        color="wordmark"
        textDirection="ltr"
        allowFontScaling={false}
        style={[WORDMARK_FONT, isLarge ? styles.largeWordmark : styles.wordmark]}
      >
        {APP_NAME}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  wordmark: { fontSize: 23, lineHeight: 34 },
  largeWordmark: { fontSize: 30, lineHeight: 44 },
});
