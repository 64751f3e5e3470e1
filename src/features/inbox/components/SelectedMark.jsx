import { StyleSheet, View } from 'react-native';

import Icon from '../../../components/Icon';
import { RADII } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';

/** Replaces the avatar of a selected row. */
export default function SelectedMark() {
  const { colors } = useTheme();
  return (
    <View style={[styles.mark, { backgroundColor: colors.primary }]}>
      <Icon name="checkmark" size={26} color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
