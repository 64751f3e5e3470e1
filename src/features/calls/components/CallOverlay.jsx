import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { createTheme, ThemeContext, useTheme } from '../../../theme/useTheme';
import CallView from './CallView';

function OverlayWindow({ onBack, children }) {
  // iOS refuses to present a Modal while a dialog, a viewer or a system picker is presented.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onBack}>
      {children}
    </Modal>
  );
}

/** Covers every screen, sheet and dialog. It is dark in both themes. */
export default function CallOverlay({ call, onMinimize, onOpenRoute }) {
  const { direction } = useTheme();
  const darkTheme = useMemo(() => createTheme({ isDark: true, direction }), [direction]);
  const canMinimize = call.phase !== 'incoming';

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <OverlayWindow onBack={() => canMinimize && onMinimize()}>
      <StatusBar style="light" />
      <ThemeContext value={darkTheme}>
        <CallView key={call.id} call={call} onMinimize={canMinimize ? onMinimize : null} onOpenRoute={onOpenRoute} />
      </ThemeContext>
    </OverlayWindow>
  );
}
