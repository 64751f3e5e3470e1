import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import LanguageSheet from '../../../components/LanguageSheet';
import ListHint from '../../../components/ListHint';
import NavigationRow from '../../../components/NavigationRow';
import OptionSheet from '../../../components/OptionSheet';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollArea from '../../../components/ScrollArea';
import SectionTitle from '../../../components/SectionTitle';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import { selectPreferences } from '../../../store/preferences/preferencesSlice';
import { savePreferences } from '../../../store/preferences/preferencesThunks';
import NotificationSettings from '../components/NotificationSettings';
import { useUpdateUser } from '../hooks/useUpdateUser';

const APPEARANCE_ICONS = { system: 'phone-portrait-outline', light: 'sunny-outline', dark: 'moon-outline' };

export default function SettingsScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const updateUser = useUpdateUser();
  const { appearance } = useSelector(selectPreferences);
  const [openSheet, setOpenSheet] = useState(null);
  const appearanceChange = useAsyncAction((value) => dispatch(savePreferences({ appearance: value })));
  const appearanceOptions = Object.entries(APPEARANCE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`settings.appearances.${value}`),
  }));

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />
      <ScrollArea>
        <NavigationRow
          icon="language-outline"
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[i18n.language]}
          onPress={() => setOpenSheet('language')}
        />
        <NavigationRow
          icon="contrast-outline"
          title={t('settings.appearance')}
          subtitle={t(`settings.appearances.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        <SectionTitle title={t('notifications.title')} />
        <NotificationSettings />
        <ListHint text={t('settings.version', { version: Constants.expoConfig?.version })} />
      </ScrollArea>
      {openSheet === 'language' && (
        <LanguageSheet onChange={(language) => updateUser({ language })} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'appearance' && (
        <OptionSheet
          title={t('settings.appearance')}
          options={appearanceOptions}
          value={appearance}
          onChange={appearanceChange.runAction}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
