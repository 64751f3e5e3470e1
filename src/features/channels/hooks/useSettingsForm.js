import { channelSettingsSchema } from '@dostika/domain/channelSetup';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOperationForm } from '../../../hooks/useOperationForm';
import { useToast } from '../../../hooks/useToast';
import { updateChannelSettings } from '../../../store/channels/channelThunks';

/** A form that saves only the settings in `defaultValues`. `formProps` are for its RecordForm. */
export function useSettingsForm(channel, defaultValues, schema = channelSettingsSchema) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();

  const { control, isDirty, saving, submitForm } = useOperationForm({
    schema,
    defaultValues,
    createRequest: (settings) => updateChannelSettings(channel.id, settings),
    onSaved() {
      showToast(t('people.saved'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  return { control, formProps: { isDirty, saving, onSubmit: submitForm } };
}
