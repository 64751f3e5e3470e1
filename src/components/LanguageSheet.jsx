import { useTranslation } from 'react-i18next';

import { LANGUAGE_OPTIONS } from '../i18n/languages';
import OptionSheet from './OptionSheet';

export default function LanguageSheet({ onChange, onClose }) {
  const { t, i18n } = useTranslation();
  return (
    <OptionSheet
      title={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={i18n.language}
      onChange={onChange}
      onClose={onClose}
    />
  );
}
