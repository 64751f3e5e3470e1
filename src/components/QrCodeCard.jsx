import { StyleSheet, View } from 'react-native';
// Pinned to 6.3.1: later releases bundle 550 KB of CSS or text encoding tables that a plain QR code does not use.
import QRCode from 'react-native-qrcode-svg';

import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

/** `svgRef` gives access to the image, which includes the margin that a scanner needs. */
export default function QrCodeCard({ value, label, svgRef }) {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.card, { backgroundColor: colors.qrBackground, borderColor: colors.border }]}
    >
      <QRCode
        value={value}
        size={212}
        quietZone={SPACING.xl}
        getRef={svgRef}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', borderWidth: 1, borderRadius: RADII.lg, overflow: 'hidden' },
});
