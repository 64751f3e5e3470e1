import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';

const TILE_SIZE = 216;
// Each path is drawn in a 24 × 24 box.
const DRAWINGS = [
  {
    name: 'speech bubble',
    transform: 'translate(16 18) rotate(-12)',
    path: 'M5 4h14a3 3 0 0 1 3 3v7a3 3 0 0 1-3 3h-8l-5 4v-4H5a3 3 0 0 1-3-3V7a3 3 0 0 1 3-3zM7 9h10M7 12.5h6',
  },
  {
    name: 'parcel',
    transform: 'translate(96 28) rotate(10)',
    path: 'M12 2l9 5v10l-9 5-9-5V7zM3 7l9 5 9-5M12 12v10M7.5 4.5l9 5',
  },
  { name: 'paper plane', transform: 'translate(166 14) rotate(-6)', path: 'M22 3L2 11l7 3 3 7zM9 14L22 3' },
  {
    name: 'tea glass',
    transform: 'translate(50 84) rotate(12)',
    path: 'M7 4h10c0 4-2 5-2 8 0 2 2 3 1 7H8c-1-4 1-5 1-7 0-3-2-4-2-8zM4 22h16M8 8h8',
  },
  { name: 'envelope', transform: 'translate(116 104) rotate(-14)', path: 'M3 5h18v14H3zM3 6l9 7 9-7' },
  {
    name: 'star',
    transform: 'translate(186 84) rotate(14)',
    path: 'M12 3l2.7 5.8 6.3.8-4.6 4.3 1.2 6.3-5.6-3.1-5.6 3.1 1.2-6.3L3 9.6l6.3-.8z',
  },
  {
    name: 'headset',
    transform: 'translate(10 158) rotate(-8)',
    path: 'M4 13a8 8 0 0 1 16 0M3 13h4v6H3zM17 13h4v6h-4zM19 19c0 2-3 3-6 3',
  },
  { name: 'shopping bag', transform: 'translate(86 168) rotate(9)', path: 'M5 8h14l1 13H4zM9 11V6a3 3 0 0 1 6 0v5' },
  {
    name: 'heart',
    transform: 'translate(154 168) rotate(-15)',
    path: 'M12 20S3 15 3 9a4.5 4.5 0 0 1 9-1 4.5 4.5 0 0 1 9 1c0 6-9 11-9 11z',
  },
];

function Wallpaper() {
  const { colors } = useTheme();
  const patternId = useId();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.wallpaper, { backgroundColor: colors.threadBackground }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={TILE_SIZE} height={TILE_SIZE} patternUnits="userSpaceOnUse">
            {DRAWINGS.map(({ name, path, transform }) => (
              <Path
                key={name}
                d={path}
                transform={transform}
                fill="none"
                stroke={colors.wallpaper}
                strokeWidth={1.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            ))}
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

export default memo(Wallpaper);

const styles = StyleSheet.create({
  wallpaper: { pointerEvents: 'none' },
});
