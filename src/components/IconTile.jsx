import { StyleSheet, View } from 'react-native';

import { TONES } from '../theme/colors';
import { useTheme } from '../theme/useTheme';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'accent', size = 40, radius = size / 3 }) {
  const { colors } = useTheme();
  const { foreground, container } = TONES[tone];

  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: radius, backgroundColor: colors[container] }]}
    >
      <Icon name={icon} size={Math.min(40, size / 2)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
