import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import ErrorBoundary from './components/ErrorBoundary';
import { PlatformAdaptersContext } from './hooks/usePlatformAdapters';
import AppShell from './navigation/AppShell';
import PreferencesProvider from './navigation/PreferencesProvider';
import ToastHost from './navigation/ToastHost';
import { reportError } from './services/reportError';
import { createAppStore } from './store/createAppStore';
import { watchDevice } from './store/device/deviceThunks';
import { loadPreferences } from './store/preferences/preferencesThunks';
import { restoreSession } from './store/session/sessionThunks';
import { FONT_ASSETS } from './theme/fonts';

SplashScreen.preventAutoHideAsync().catch(reportError);

export default function App({ platformAdapters }) {
  const [store] = useState(() => createAppStore(platformAdapters));
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = isRestored && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    Promise.all([store.dispatch(loadPreferences()), store.dispatch(restoreSession())])
      .catch(reportError)
      .finally(() => setIsRestored(true));
    return store.dispatch(watchDevice());
  }, [store]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <PlatformAdaptersContext value={platformAdapters}>
      <StoreProvider store={store}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <PreferencesProvider>
                <ErrorBoundary onError={reportError}>
                  <BottomSheetModalProvider>
                    <AppShell />
                  </BottomSheetModalProvider>
                  <ToastHost />
                </ErrorBoundary>
              </PreferencesProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </PlatformAdaptersContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
