import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ScreenHeader from '../../../components/ScreenHeader';
import { useAndroidBack } from '../../../components/useAndroidBack';

export default function SelectionHeader({ selection }) {
  const { t } = useTranslation();
  useAndroidBack(selection.clearSelection);

  return (
    <ScreenHeader
      title={t('selection.title', { number: selection.selectedIds.length })}
      backLabel={t('selection.clear')}
      actions={<Button variant="text" label={t('selection.selectAll')} onPress={selection.selectAll} />}
      onBack={selection.clearSelection}
    />
  );
}
