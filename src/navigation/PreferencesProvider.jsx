import { getCalendars } from 'expo-localization';
import { useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';

import { usePlatformAdapters } from '../hooks/usePlatformAdapters';
import { createFormatters } from '../i18n/createFormatters';
import { createI18n } from '../i18n/createI18n';
import { getLanguageDirection, resolveLanguage } from '../i18n/languages';
import { FormattersContext } from '../i18n/useFormatters';
import { reportError } from '../services/reportError';
import { selectIsInCall } from '../store/calls/callsSlice';
import { selectPreferences } from '../store/preferences/preferencesSlice';
import { createTheme, ThemeContext } from '../theme/useTheme';

/** Provides the theme, language and layout direction that follow from the user's preferences. */
export default function PreferencesProvider({ children }) {
  const { layoutDirection } = usePlatformAdapters();
  const preferences = useSelector(selectPreferences);
  const isInCall = useSelector(selectIsInCall);
  const systemScheme = useColorScheme();

  const language = resolveLanguage(preferences.language);
  const direction = getLanguageDirection(language);
  const isDark = (preferences.appearance === 'system' ? systemScheme : preferences.appearance) === 'dark';

  const theme = useMemo(() => createTheme({ isDark, direction }), [isDark, direction]);
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(
    () => createFormatters({ t: i18n.t, language, uses24HourClock: getCalendars()[0].uses24hourClock !== false }),
    [i18n, language],
  );

  // A new direction reloads the app, which would drop a call.
  useEffect(() => {
    if (!isInCall) {
      layoutDirection.applyDirection(direction).catch(reportError);
    }
  }, [layoutDirection, direction, isInCall]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>
        <ThemeContext value={theme}>{children}</ThemeContext>
      </FormattersContext>
    </I18nextProvider>
  );
}
