import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon';
import { CHANNEL_APPEARANCES } from '../../../theme/colors';
import { RADII } from '../../../theme/metrics';

export default function ChannelIcon({ type, size = 48 }) {
  const { icon, color } = CHANNEL_APPEARANCES[type];

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: color }]}>
      <Icon name={icon} size={size / 2} color="onColor" />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
