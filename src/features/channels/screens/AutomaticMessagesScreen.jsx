import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';
import FormTextField from '../../../components/FormTextField';
import RecordForm from '../../../components/RecordForm';
import { useSettingsForm } from '../hooks/useSettingsForm';

export default function AutomaticMessagesScreen({ channel, navigation }) {
  const { t } = useTranslation();
  const { id: channelId, greeting, awayMessage, workingHours, closedDates } = channel;
  const { control, formProps } = useSettingsForm(channel, { greeting, awayMessage });

  return (
    <RecordForm title={t('channelSettings.messages')} {...formProps}>
      <FormTextField
        multiline
        control={control}
        name="greeting"
        label={t('channelSettings.greeting')}
        hint={t('channelSettings.greetingHint')}
      />
      <FormTextField
        multiline
        control={control}
        name="awayMessage"
        label={t('channelSettings.awayMessage')}
        hint={t('channelSettings.awayMessageHint')}
      />
      {workingHours.length === 0 && closedDates.length === 0 && (
        <Banner
          tone="info"
          icon="time-outline"
          message={t('channelSettings.neverAway')}
          action={{
            label: t('channelSettings.setHours'),
            onPress: () => navigation.navigate('WorkingHours', { channelId }),
          }}
        />
      )}
    </RecordForm>
  );
}
