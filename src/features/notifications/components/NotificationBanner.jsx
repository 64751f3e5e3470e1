import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_MS, SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import NotificationRow from './NotificationRow';

const VISIBLE_MS = 4000;

export default function NotificationBanner({ notification, onOpen, onDismiss }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const label = t('notifications.bannerLabel', { title: notification.title, body: notification.body });
  const swipeUp = useMemo(() => Gesture.Fling().direction(Directions.UP).runOnJS(true).onStart(onDismiss), [onDismiss]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
    const timer = setTimeout(onDismiss, VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [label, onDismiss]);

  return (
    <GestureDetector gesture={swipeUp}>
      <Animated.View
        entering={FadeInUp.duration(MOTION_MS)}
        exiting={FadeOutUp.duration(MOTION_MS)}
        style={[
          styles.banner,
          {
            top: insets.top + SPACING.sm,
            backgroundColor: colors.card,
            borderColor: colors.border,
            boxShadow: `0 6px 24px ${colors.shadow}`,
          },
        ]}
      >
        <NotificationRow notification={notification} role="alert" aria-label={label} onPress={onOpen} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    start: SPACING.sm,
    end: SPACING.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: 26,
  },
});
