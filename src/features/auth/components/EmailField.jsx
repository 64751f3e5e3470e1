import { useTranslation } from 'react-i18next';

import FormTextField from '../../../components/FormTextField';

export default function EmailField(props) {
  const { t } = useTranslation();
  return (
    <FormTextField
      isUnderlined
      name="email"
      label={t('auth.email')}
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      {...props}
    />
  );
}
