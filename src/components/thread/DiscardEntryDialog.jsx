import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../ConfirmDialog';

/** Takes the `dialogProps` of useDiscardEntry. */
export default function DiscardEntryDialog({ isOpen, onConfirm, onCancel }) {
  const { t } = useTranslation();
  if (!isOpen) {
    return null;
  }
  return (
    <ConfirmDialog
      icon="trash-outline"
      title={t('thread.discardTitle')}
      message={t('thread.discardMessage')}
      confirmLabel={t('thread.discardConfirm')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
