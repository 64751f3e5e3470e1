import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import RecordForm from '../../../components/RecordForm';
import { useOperationForm } from '../../../hooks/useOperationForm';
import { usePlatformAdapters } from '../../../hooks/usePlatformAdapters';
import { runOperation } from '../../../store/operations/runOperation';
import OriginsField from '../components/OriginsField';
import { useOpenConnectedChannel } from '../hooks/useOpenConnectedChannel';
import { originsFormSchema } from '../originsFormSchema';

export default function ConnectLiveChatScreen() {
  const { t } = useTranslation();
  const { generateId } = usePlatformAdapters();
  const [requestId] = useState(() => generateId());
  const { control, isDirty, saving, submitForm } = useOperationForm({
    schema: originsFormSchema,
    defaultValues: { allowedOrigins: '' },
    createRequest: ({ allowedOrigins }) => runOperation('connectLiveChat', { requestId, allowedOrigins }),
    onSaved: useOpenConnectedChannel('ChannelWidget'),
  });

  return (
    <RecordForm
      title={t('channelTypes.livechat')}
      submitLabel={t('chatWidget.create')}
      saving={saving}
      isDirty={isDirty}
      onSubmit={submitForm}
    >
      <AppText color="textSecondary">{t('chatWidget.introduction')}</AppText>
      <OriginsField control={control} />
    </RecordForm>
  );
}
