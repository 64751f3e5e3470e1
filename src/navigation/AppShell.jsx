import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { AUTH_SCREENS } from '../features/auth';
import { selectUserId } from '../store/session/sessionSlice';
import { useTheme } from '../theme/useTheme';
import ScreenStack from './ScreenStack';
import SignedInApp from './SignedInApp';
import { useSignedOutLinking } from './useSignedOutLinking';

function createNavigationTheme({ colors, isDark }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { background, border, primary, textPrimary } = colors;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background, card: background, border, primary, text: textPrimary },
  };
}

export default function AppShell() {
  const theme = useTheme();
  const userId = useSelector(selectUserId);
  const signedOutLinking = useSignedOutLinking();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    // The key discards one session's routes, and their parameters, before the next session starts.
    <NavigationContainer
      key={userId}
      theme={navigationTheme}
      direction={theme.direction}
      linking={userId ? undefined : signedOutLinking}
    >
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {userId ? <SignedInApp /> : <ScreenStack screens={AUTH_SCREENS} />}
    </NavigationContainer>
  );
}
