import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../../components/Avatar';
import { RADII } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

const COLORS_BY_AVAILABILITY = { available: 'primary', busy: 'warning', offline: 'inputBorder' };

/** The avatar of `teammate` with an availability dot, or without one that of the group `threadId`. */
export default function TeamAvatar({ threadId, teammate, size = 48 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!teammate) {
    return <Avatar id={threadId} icon="people" size={size} />;
  }
  const { id, name, status, availability } = teammate;

  return (
    <View>
      <Avatar id={id} name={name} size={size} />
      {status === 'active' && (
        <View
          role="img"
          aria-label={t(`availability.${availability}`)}
          style={[
            styles.dot,
            { backgroundColor: colors[COLORS_BY_AVAILABILITY[availability]], borderColor: colors.background },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', end: -2, bottom: -2, width: 16, height: 16, borderWidth: 2, borderRadius: RADII.pill },
});
