import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import TopStrip from '../components/TopStrip';
import { selectIsOnline } from '../store/device/deviceSlice';
import { SPACING } from '../theme/metrics';

// A handover between networks is shorter than this.
const SHOW_DELAY_MS = 2000;

export default function OfflineStrip({ children }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(!isOnline), isOnline ? 0 : SHOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOnline]);

  const content = isVisible && (
    <View accessible role="status" aria-live="polite" style={styles.strip}>
      <Icon name="cloud-offline-outline" size={15} color="warning" />
      <AppText size="label" weight="medium" color="warning" numberOfLines={1} style={styles.text}>
        {t('loadState.offlineStrip')}
      </AppText>
    </View>
  );
  return (
    <TopStrip content={content} color="warningContainer">
      {children}
    </TopStrip>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
  },
  text: { flexShrink: 1 },
});
