import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/useTheme';

const DIRECTIONAL_NAME_PATTERN = /^(arrow-(back|forward|undo|redo)|chevron-(back|forward)|send|log-out|open)/;

/** Decorative: the control around it carries the label. `color` names a theme colour. */
export default function Icon({ name, size = 24, color = 'textPrimary' }) {
  const { colors, isRtl } = useTheme();
  const isMirrored = isRtl && DIRECTIONAL_NAME_PATTERN.test(name);

  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={isMirrored && styles.mirrored} />;
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
