import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import FormTextField from '../../../components/FormTextField';
import IconButton from '../../../components/IconButton';

export default function PasswordField(props) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  const visibilityButton = (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={isVisible ? t('auth.hidePassword') : t('auth.showPassword')}
      size={20}
      color="textSecondary"
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <FormTextField
      isUnderlined
      name="password"
      icon="lock-closed-outline"
      trailing={visibilityButton}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      {...props}
    />
  );
}
