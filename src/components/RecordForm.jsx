import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from './Banner';
import Button from './Button';
import FormLayout from './FormLayout';
import LeaveFormGuard from './LeaveFormGuard';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';

/** A whole form screen with its Save button. `saving` is the result of useAsyncAction with `isErrorInline`. */
export default function RecordForm({ title, actions, submitLabel, saving, isDirty, onSubmit, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footer = (
    <>
      {saving.errorText && <Banner message={saving.errorText} />}
      <Button label={submitLabel ?? t('common.save')} isPending={saving.isPending} onPress={onSubmit} />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={title} actions={actions} onBack={navigation.goBack} />
      <FormLayout footer={footer}>{children}</FormLayout>
      <LeaveFormGuard isActive={isDirty && !saving.isPending} />
    </Screen>
  );
}
