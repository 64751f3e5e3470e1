import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import FormTextField from '../../../components/FormTextField';
import RecordForm from '../../../components/RecordForm';
import RowGroup from '../../../components/RowGroup';
import SwitchRow from '../../../components/SwitchRow';
import { selectCapabilities } from '../../../store/workspace/workspaceSelectors';
import { useSettingsForm } from '../hooks/useSettingsForm';

export default function AiRepliesScreen({ channel }) {
  const { t } = useTranslation();
  // Until the capabilities have loaded, the server decides.
  const hasAi = useSelector(selectCapabilities)?.hasAi ?? true;
  const { control, formProps } = useSettingsForm(channel, {
    aiEnabled: hasAi && channel.aiEnabled,
    aiInstructions: channel.aiInstructions,
  });
  const { value: isEnabled, onChange: setIsEnabled } = useController({ control, name: 'aiEnabled' }).field;

  return (
    <RecordForm title={t('channelSettings.ai')} {...formProps}>
      <RowGroup label={t(`channelTypes.${channel.type}`)}>
        <SwitchRow
          title={t('channelSettings.aiEnabled')}
          subtitle={hasAi ? t('channelSettings.aiHint') : t('errors.no-ai-endpoint')}
          isOn={isEnabled}
          isDisabled={!hasAi && !isEnabled}
          onChange={setIsEnabled}
        />
      </RowGroup>
      <FormTextField
        multiline
        control={control}
        name="aiInstructions"
        label={t('channelSettings.aiInstructions')}
        hint={t('channelSettings.aiInstructionsHint')}
      />
    </RecordForm>
  );
}
