import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

export default function QrCodeCard({ value, label }) {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.card, { backgroundColor: colors.qrBackground, borderColor: colors.border }]}
    >
      <QRCode value={value} size={180} color={colors.qrForeground} backgroundColor={colors.qrBackground} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', padding: SPACING.lg, borderWidth: 1, borderRadius: RADII.lg },
});
