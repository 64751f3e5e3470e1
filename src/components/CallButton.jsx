import { useTranslation } from 'react-i18next';

import IconButton from './IconButton';

export default function CallButton({ name, onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="call-outline"
      color="accentText"
      size={22}
      label={t('calls.callName', { name })}
      onPress={onPress}
    />
  );
}
