import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

// A load that finishes sooner shows no indicator at all.
const SHOW_DELAY_MS = 200;
const LINE_WIDTHS = ['72%', '58%', '84%', '64%', '76%', '52%', '68%'];

export default function SkeletonList({ rowCount }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  const fillStyle = { backgroundColor: colors.pressed };

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SHOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {isVisible &&
        LINE_WIDTHS.slice(0, rowCount).map((width) => (
          <View key={width} style={styles.row}>
            <View style={[styles.avatar, fillStyle]} />
            <View style={styles.lines}>
              <View style={[styles.line, fillStyle]} />
              <View style={[styles.line, fillStyle, { width }]} />
            </View>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
  row: { height: 70, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg },
  avatar: { width: 48, height: 48, borderRadius: RADII.pill },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: '40%', height: 12, borderRadius: RADII.sm },
});
