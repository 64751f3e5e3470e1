import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MOTION_MS, RADII, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import AppText from './AppText';
import { IsInSheetContext } from './IsInSheetContext';
import { useAndroidBack } from './useAndroidBack';

const ANIMATION_CONFIG = { duration: MOTION_MS };

// The library's own background and handle have fixed English accessibility labels.
function SheetBackground({ style }) {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.card }]} />;
}

function SheetHandle({ indicatorStyle }) {
  return <View style={[styles.handle, indicatorStyle]} />;
}

/**
 * A bottom sheet that is open while it is mounted. `onClose` must unmount it. With `isDismissible` false, drag,
 * backdrop and Back do nothing. Its content renders outside the navigator, so pass navigation as callbacks.
 */
export default function Sheet({ title, isDismissible = true, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current.present();
  }, []);

  useAndroidBack(() => {
    if (isDismissible) {
      onClose();
    }
  });

  const renderBackdrop = useCallback(
    ({ style, ...props }) => (
      <BottomSheetBackdrop
        {...props}
        accessibilityLabel={t('common.dismiss')}
        accessibilityHint={null}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={isDismissible ? 'close' : 'none'}
        style={[style, { backgroundColor: colors.backdrop }]}
      />
    ),
    [t, colors, isDismissible],
  );

  // The library also reports the closing animation that follows an unmount, when another sheet may be open.
  function handleDismiss() {
    if (sheetRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityLabel={title ?? null}
      accessibilityRole={null}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      enableBlurKeyboardOnGesture
      enablePanDownToClose={isDismissible}
      handleComponent={SheetHandle}
      handleIndicatorStyle={{ backgroundColor: isDismissible ? colors.inputBorder : colors.card }}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={insets.top + SPACING.xl}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        aria-modal
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      >
        {title && (
          <AppText role="heading" size="heading" weight="bold" style={styles.title}>
            {title}
          </AppText>
        )}
        <IsInSheetContext value>{children}</IsInSheetContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: { borderTopStartRadius: RADII.xl, borderTopEndRadius: RADII.xl },
  handle: { alignSelf: 'center', width: 36, height: 4, marginVertical: SPACING.md, borderRadius: RADII.pill },
  title: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
