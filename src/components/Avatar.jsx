import { StyleSheet, View } from 'react-native';

import { getTextDirection } from '../i18n/textDirection';
import { AVATAR_COLORS, CHANNEL_APPEARANCES } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import Icon from './Icon';

function getAvatarColor(id) {
  const hash = [...id].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 9973, 0);
  return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}

/** Shows `icon`, or the first letter of `name`, on a colour chosen by `id`. */
export default function Avatar({ id, name = '', icon, channelType, size = 48 }) {
  const { colors } = useTheme();
  const initial = /\p{L}/u.exec(name)?.[0].toUpperCase();
  const channel = CHANNEL_APPEARANCES[channelType];

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: getAvatarColor(id) }]}>
      {initial && !icon ? (
        <AppText
          weight="bold"
          color="onColor"
          textDirection={getTextDirection(initial)}
          allowFontScaling={false}
          style={{ fontSize: size * 0.44, lineHeight: size * 0.62 }}
        >
          {initial}
        </AppText>
      ) : (
        <Icon name={icon ?? 'person'} size={size * 0.48} color="onColor" />
      )}
      {channel && (
        <View
          style={[
            styles.circle,
            styles.badge,
            { width: size / 2, height: size / 2, backgroundColor: channel.color, borderColor: colors.background },
          ]}
        >
          <Icon name={channel.icon} size={size * 0.27} color="onColor" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', end: -5, bottom: -3, borderWidth: 2 },
});
