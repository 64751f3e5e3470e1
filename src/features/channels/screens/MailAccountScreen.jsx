import { mailAccountSchema } from '@dostika/domain/channelSettings';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import FormTextField from '../../../components/FormTextField';
import RecordForm from '../../../components/RecordForm';
import SettingField from '../../../components/SettingField';
import { useOperationForm } from '../../../hooks/useOperationForm';
import { selectDocument } from '../../../store/documents/documentSelectors';
import { runOperation } from '../../../store/operations/runOperation';
import { selectWorkspace } from '../../../store/workspace/workspaceSelectors';
import MailServerFields from '../components/MailServerFields';
import { useOpenConnectedChannel } from '../hooks/useOpenConnectedChannel';

function getDefaultValues(channel, senderName = '') {
  const address = channel?.externalAccountId ?? '';
  const { smtpPort = 465, imapPort = 993, ...storedSettings } = channel?.mailSettings ?? {};
  return {
    address,
    senderName,
    username: address,
    password: '',
    smtpHost: '',
    imapHost: '',
    ...storedSettings,
    smtpPort: String(smtpPort),
    imapPort: String(imapPort),
  };
}

export default function MailAccountScreen({ route }) {
  const { t } = useTranslation();
  const channel = useSelector((state) => selectDocument(state, 'channels', route.params.channelId));
  const workspace = useSelector(selectWorkspace);
  const { control, isDirty, saving, submitForm } = useOperationForm({
    schema: mailAccountSchema,
    defaultValues: getDefaultValues(channel, workspace?.name),
    createRequest: (account) => runOperation('connectMailAccount', account),
    onSaved: useOpenConnectedChannel(),
  });
  const { smtpFailure, imapFailure } = saving.error?.details ?? {};

  return (
    <RecordForm
      title={t('mailAccount.title')}
      submitLabel={t('mailAccount.submit')}
      saving={saving}
      isDirty={isDirty}
      onSubmit={submitForm}
    >
      <SettingField
        control={control}
        name="address"
        label={t('mailAccount.address')}
        inputMode="email"
        readOnly={Boolean(channel)}
      />
      <FormTextField control={control} name="senderName" label={t('mailAccount.senderName')} />
      <SettingField
        control={control}
        name="username"
        label={t('mailAccount.username')}
        placeholder={t('mailAccount.usernameHint')}
        inputMode="email"
      />
      <SettingField
        secureTextEntry
        control={control}
        name="password"
        label={t('auth.password')}
        hint={t('mailAccount.passwordHint')}
      />
      <MailServerFields control={control} protocol="imap" failureReason={imapFailure} />
      <MailServerFields control={control} protocol="smtp" failureReason={smtpFailure} />
    </RecordForm>
  );
}
