import { useTranslation } from 'react-i18next';

import Chip from '../../../../components/Chip';
import ChipRow from '../../../../components/ChipRow';
import { LANGUAGE_NAMES } from '../../../../i18n/languages';

/** Offers the app's languages, the user's first. With `hasCustomerOption`, a null `value` is the customer's language. */
export default function LanguageChips({ value, hasCustomerOption = false, onChange }) {
  const { t, i18n } = useTranslation();
  const languages = [...new Set([i18n.language, ...Object.keys(LANGUAGE_NAMES)])];

  return (
    <ChipRow>
      {hasCustomerOption && (
        <Chip label={t('assistant.customerLanguage')} isActive={value === null} onPress={() => onChange(null)} />
      )}
      {languages.map((language) => (
        <Chip
          key={language}
          label={LANGUAGE_NAMES[language]}
          isActive={language === value}
          onPress={() => onChange(language)}
        />
      ))}
    </ChipRow>
  );
}
