import { sipAccountSchema } from '@dostika/domain/callSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';
import SettingField from '../../../components/SettingField';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useOperationForm } from '../../../hooks/useOperationForm';
import { runOperation } from '../../../store/operations/runOperation';
import SheetBody from './SheetBody';

export default function SipAccountForm({ user, hasPassword, onSaved }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, saving, submitForm } = useOperationForm({
    schema: sipAccountSchema,
    defaultValues: { extension: user.extension, password: '' },
    createRequest: (values) => runOperation('saveSipAccount', { ...values, userId: user.id }),
    onSaved,
  });
  const removal = useAsyncAction(() => dispatch(runOperation('removeSipPassword', { userId: user.id })).then(onSaved), {
    isErrorInline: true,
  });

  return (
    <SheetBody>
      <SettingField control={control} name="extension" label={t('phoneSystem.extension')} inputMode="numeric" />
      <SettingField
        secureTextEntry
        control={control}
        name="password"
        label={t('phoneSystem.sipPassword')}
        hint={t('phoneSystem.sipPasswordHint')}
      />
      {saving.errorText && <Banner message={saving.errorText} />}
      <Button label={t('common.save')} isPending={saving.isPending} onPress={submitForm} />
      {hasPassword && (
        <Button variant="neutral" label={t('phoneSystem.removePassword')} onPress={() => setIsConfirming(true)} />
      )}
      {isConfirming && (
        <ConfirmDialog
          icon="trash-outline"
          title={t('phoneSystem.removePasswordTitle')}
          message={t('phoneSystem.removePasswordMessage', { name: user.name })}
          confirmLabel={t('common.delete')}
          isPending={removal.isPending}
          errorText={removal.errorText}
          onConfirm={removal.runAction}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </SheetBody>
  );
}
