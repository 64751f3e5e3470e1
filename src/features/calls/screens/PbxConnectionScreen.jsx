import { phoneSystemSchema } from '@dostika/domain/callSchemas';
import { useTranslation } from 'react-i18next';

import RecordForm from '../../../components/RecordForm';
import RecordLoadScreen from '../../../components/RecordLoadScreen';
import SettingField from '../../../components/SettingField';
import { useOperationForm } from '../../../hooks/useOperationForm';
import { runOperation } from '../../../store/operations/runOperation';
import { usePhoneSystem } from '../hooks/usePhoneSystem';

function PbxConnectionForm({ settings, onSaved }) {
  const { t } = useTranslation();
  const { webSocketUrl, domain, iceUrls, turnUsername, hasTurnPassword } = settings;
  const { control, isDirty, saving, submitForm } = useOperationForm({
    schema: phoneSystemSchema,
    defaultValues: { webSocketUrl, domain, iceUrls, turnUsername, turnPassword: '' },
    createRequest: (values) => runOperation('savePhoneSystem', values),
    onSaved,
  });

  return (
    <RecordForm title={t('phoneSystem.connection')} saving={saving} isDirty={isDirty} onSubmit={submitForm}>
      <SettingField
        control={control}
        name="webSocketUrl"
        label={t('phoneSystem.address')}
        hint={t('phoneSystem.addressHint')}
        inputMode="url"
      />
      <SettingField control={control} name="domain" label={t('phoneSystem.domain')} inputMode="url" />
      <SettingField
        multiline
        control={control}
        name="iceUrls"
        label={t('phoneSystem.iceUrls')}
        hint={t('phoneSystem.iceUrlsHint')}
      />
      <SettingField control={control} name="turnUsername" label={t('phoneSystem.turnUsername')} />
      <SettingField
        secureTextEntry
        control={control}
        name="turnPassword"
        label={t('phoneSystem.turnPassword')}
        hint={hasTurnPassword ? t('phoneSystem.turnPasswordHint') : undefined}
      />
    </RecordForm>
  );
}

export default function PbxConnectionScreen({ navigation }) {
  const request = usePhoneSystem();
  if (!request.result) {
    return <RecordLoadScreen query={request} />;
  }
  return <PbxConnectionForm settings={request.result} onSaved={() => navigation.isFocused() && navigation.goBack()} />;
}
