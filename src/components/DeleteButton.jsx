import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from './ConfirmDialog';
import IconButton from './IconButton';

/** A header button that asks before it runs `deletion`, the result of useDeleteRecord. */
export default function DeleteButton({ label, name, message, deletion }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <IconButton icon="trash-outline" size={22} label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          icon="trash-outline"
          title={t('records.deleteTitle', { name })}
          message={message}
          confirmLabel={t('common.delete')}
          isPending={deletion.isPending}
          errorText={deletion.errorText}
          onConfirm={deletion.runAction}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
