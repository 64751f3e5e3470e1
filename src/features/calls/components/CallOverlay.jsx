import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { Keyboard, Modal } from 'react-native';

import { createTheme, ThemeContext, useTheme } from '../../../theme/useTheme';
import CallView from './CallView';

/** A modal window, so that it also covers an open sheet. It is dark in both themes. */
export default function CallOverlay({ call, onMinimize, onOpenRoute }) {
  const { direction } = useTheme();
  const darkTheme = useMemo(() => createTheme({ isDark: true, direction }), [direction]);
  const canMinimize = call.phase !== 'incoming';

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => canMinimize && onMinimize()}
    >
      <StatusBar style="light" />
      <ThemeContext value={darkTheme}>
        <CallView key={call.id} call={call} onMinimize={canMinimize ? onMinimize : null} onOpenRoute={onOpenRoute} />
      </ThemeContext>
    </Modal>
  );
}
