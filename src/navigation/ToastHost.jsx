import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import { selectToast, toastDismissed } from '../store/toast/toastSlice';
import { MOTION_MS, RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

const CONFIRMATION_MS = 2500;
const ERROR_MS = 6000;
// Below the header, where neither the keyboard nor a sheet covers it.
const TOP_OFFSET = 60;

export default function ToastHost() {
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => dispatch(toastDismissed()), toast.isError ? ERROR_MS : CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return (
    <View style={[styles.host, { top: insets.top + TOP_OFFSET }]}>
      {toast && (
        <Animated.View
          key={toast.id}
          accessible
          role="alert"
          entering={FadeInUp.duration(MOTION_MS)}
          exiting={FadeOut.duration(MOTION_MS)}
          style={[styles.toast, { backgroundColor: colors.toast, boxShadow: `0 4px 16px ${colors.shadow}` }]}
        >
          <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} size={20} color="onColor" />
          <AppText weight="medium" color="onColor" style={styles.text}>
            {toast.text}
          </AppText>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', start: SPACING.lg, end: SPACING.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.xl,
  },
  text: { flexShrink: 1 },
});
