import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import Touchable from '../../../../components/Touchable';
import { MIN_TOUCH_SIZE, RADII } from '../../../../theme/metrics';
import { useTheme } from '../../../../theme/useTheme';

// Ionicons has no text formatting icons.
const PATHS_BY_FORMAT = {
  bold: 'M7 5h6a3.5 3.5 0 0 1 0 7H7zM7 12h7a3.5 3.5 0 0 1 0 7H7z',
  italic: 'M11 5h7M6 19h7M14.5 5l-5 14',
  unorderedList: 'M9 6h11M9 12h11M9 18h11M4 6h.5M4 12h.5M4 18h.5',
  orderedList: 'M11 6h9M11 12h9M11 18h9M4 5.5 5.5 4.5V10M3.5 15c.5-1.5 3.5-1.2 3 .8L3.5 19.5H7',
};

export const FORMATS = Object.keys(PATHS_BY_FORMAT);

export default function FormatButton({ format, isActive, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={t(`email.formats.${format}`)}
      aria-selected={isActive}
      style={[styles.button, isActive && { backgroundColor: colors.accentContainer }]}
      onPress={onPress}
    >
      <Svg width={22} height={22} viewBox="0 0 24 24">
        <Path
          d={PATHS_BY_FORMAT[format]}
          fill="none"
          stroke={isActive ? colors.accentText : colors.textPrimary}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
});
