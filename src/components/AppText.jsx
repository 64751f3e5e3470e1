import { Text } from 'react-native';

import { getFont } from '../theme/fonts';
import { MAX_FONT_SCALE, TEXT_SIZES } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

/** `size` names an entry of TEXT_SIZES and `color` a theme colour. For text that a person wrote, use UserText. */
export default function AppText({
  size = 'body',
  weight = 'regular',
  color = 'textPrimary',
  textDirection,
  style,
  ...props
}) {
  const { colors, direction } = useTheme();
  const writingDirection = textDirection ?? direction;

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_SIZES[size], getFont(weight, writingDirection), { color: colors[color], writingDirection }, style]}
      {...props}
    />
  );
}
