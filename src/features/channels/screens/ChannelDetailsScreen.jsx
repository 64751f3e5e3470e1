import { useTranslation } from 'react-i18next';

import FormTextField from '../../../components/FormTextField';
import RecordForm from '../../../components/RecordForm';
import { useSettingsForm } from '../hooks/useSettingsForm';

export default function ChannelDetailsScreen({ channel }) {
  const { t } = useTranslation();
  const { type, displayName, signature } = channel;
  const { control, formProps } = useSettingsForm(channel, { displayName, signature });

  return (
    <RecordForm title={t(`channelTypes.${type}`)} {...formProps}>
      <FormTextField control={control} name="displayName" label={t('channelSettings.name')} />
      {type === 'email' && (
        <FormTextField
          multiline
          control={control}
          name="signature"
          label={t('channelSettings.signature')}
          hint={t('channelSettings.signatureHint')}
        />
      )}
    </RecordForm>
  );
}
