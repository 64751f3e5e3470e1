import { useTranslation } from 'react-i18next';

import SettingField from '../../../components/SettingField';

export default function OriginsField({ control }) {
  const { t } = useTranslation();
  return (
    <SettingField
      multiline
      control={control}
      name="allowedOrigins"
      label={t('chatWidget.origins')}
      hint={t('chatWidget.originsHint')}
    />
  );
}
