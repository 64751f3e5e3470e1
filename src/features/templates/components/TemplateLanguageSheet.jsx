import { useTranslation } from 'react-i18next';

import SearchableOptionSheet from '../../../components/SearchableOptionSheet';
import { getTemplateLanguageName } from '../../../components/templates/templateLabels';
import { TEMPLATE_LANGUAGE_CODES } from '../../../components/templates/templateLanguages';
import { LANGUAGE_NAMES } from '../../../i18n/languages';

// The app's own languages come first.
const ORDERED_CODES = [...new Set([...Object.keys(LANGUAGE_NAMES), ...TEMPLATE_LANGUAGE_CODES])];

/** Offers the languages that `template`, when there is one, does not have yet. */
export default function TemplateLanguageSheet({ template, ...props }) {
  const { t } = useTranslation();
  const usedCodes = template?.languages.map(({ code }) => code) ?? [];
  const options = ORDERED_CODES.filter((code) => !usedCodes.includes(code)).map((code) => ({
    value: code,
    label: getTemplateLanguageName(code),
  }));

  return <SearchableOptionSheet title={t('templateEditor.language')} options={options} {...props} />;
}
