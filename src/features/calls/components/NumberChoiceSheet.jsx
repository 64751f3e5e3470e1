import { formatPhoneNumber } from '@dostika/domain/phoneNumbers';
import { useTranslation } from 'react-i18next';

import ActionSheet from '../../../components/ActionSheet';
import { useStartCall } from '../hooks/useStartCall';

export default function NumberChoiceSheet({ recipients, onClose }) {
  const { t } = useTranslation();
  const startCall = useStartCall();

  const actions = recipients.map((recipient) => ({
    icon: 'call-outline',
    label: formatPhoneNumber(recipient.number),
    onPress: () => startCall(recipient),
  }));
  return <ActionSheet title={t('calls.chooseNumber')} actions={actions} onClose={onClose} />;
}
