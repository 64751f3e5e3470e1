import { workspaceSettingsSchema } from '@dostika/domain/administrationSchemas';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import CountrySheet from '../../../components/CountrySheet';
import FormTextField from '../../../components/FormTextField';
import RecordLoadScreen from '../../../components/RecordLoadScreen';
import SelectField from '../../../components/SelectField';
import TimeZoneField from '../../../components/TimeZoneField';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useLiveForm } from '../../../hooks/useLiveForm';
import { useTimeZones } from '../../../hooks/useTimeZones';
import { useToast } from '../../../hooks/useToast';
import { getCountryName } from '../../../i18n/countries';
import { WORKSPACES_PATH } from '../../../services/firebase/firestoreReferences';
import { runOperation } from '../../../store/operations/runOperation';
import { selectWorkspaceId } from '../../../store/session/sessionSlice';
import AdminForm from '../components/AdminForm';
import LanguageField from '../components/LanguageField';

function WorkspaceForm({ workspace: { name, defaultLanguage, defaultCountry, timeZone, slaTargetMinutes }, onSaved }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const timeZones = useTimeZones();
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  const form = useLiveForm(workspaceSettingsSchema, {
    name,
    defaultLanguage,
    defaultCountry,
    timeZone,
    slaTargetMinutes: String(slaTargetMinutes),
  });
  const { control } = form;
  const { value: country, onChange: setCountry } = useController({ control, name: 'defaultCountry' }).field;
  const { value: chosenTimeZone, onChange: setTimeZone } = useController({ control, name: 'timeZone' }).field;

  async function saveSettings(settings) {
    await dispatch(runOperation('updateWorkspace', settings));
    showToast(t('people.saved'));
    onSaved();
  }

  return (
    <AdminForm title={t('workspaceSettings.title')} form={form} onSubmit={saveSettings}>
      <FormTextField control={control} name="name" label={t('workspaceSettings.name')} />
      <FormTextField
        control={control}
        name="slaTargetMinutes"
        label={t('workspaceSettings.slaTarget')}
        hint={t('workspaceSettings.slaTargetHint')}
        inputMode="numeric"
      />
      <LanguageField control={control} name="defaultLanguage" label={t('workspaceSettings.language')} />
      <SelectField
        label={t('workspaceSettings.country')}
        valueText={getCountryName(country, i18n.language)}
        onPress={() => setIsChoosingCountry(true)}
      />
      <TimeZoneField timeZones={timeZones} value={chosenTimeZone} onChange={setTimeZone} />
      {isChoosingCountry && (
        <CountrySheet value={country} onChange={setCountry} onClose={() => setIsChoosingCountry(false)} />
      )}
    </AdminForm>
  );
}

export default function WorkspaceSettingsScreen({ navigation }) {
  const query = useLiveDocument(WORKSPACES_PATH, useSelector(selectWorkspaceId));
  return query.document ? (
    <WorkspaceForm workspace={query.document} onSaved={() => navigation.isFocused() && navigation.goBack()} />
  ) : (
    <RecordLoadScreen query={query} />
  );
}
