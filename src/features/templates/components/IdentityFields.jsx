import { TEMPLATE_CATEGORIES } from '@dostika/domain/templateDrafts';
import { isSubmittedTemplate } from '@dostika/domain/templateEditing';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import SelectField from '../../../components/SelectField';
import { getTemplateLanguageName } from '../../../components/templates/templateLabels';
import ChipChoice from './ChipChoice';
import DraftField from './DraftField';
import TemplateLanguageSheet from './TemplateLanguageSheet';

/** The name, language and category, each for as long as WhatsApp lets it change. */
export default function IdentityFields({ template, language }) {
  const { t } = useTranslation();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const { value: code, onChange: setCode } = useController({ name: 'code' }).field;
  const { value: category, onChange: setCategory } = useController({ name: 'category' }).field;
  const isCategoryFixed = language?.status === 'approved';

  return (
    <>
      {!(template && isSubmittedTemplate(template)) && (
        <DraftField
          name="name"
          label={t('templateEditor.name')}
          hint={t('templateEditor.nameHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      {!template && (
        <SelectField
          label={t('templateEditor.language')}
          valueText={getTemplateLanguageName(code)}
          onPress={() => setIsChoosingLanguage(true)}
        />
      )}
      <ChipChoice
        label={t('templateEditor.category')}
        hint={isCategoryFixed ? t('errors.template-category-fixed') : t(`templateEditor.categoryHints.${category}`)}
        values={isCategoryFixed ? [language.category] : TEMPLATE_CATEGORIES}
        value={category}
        getLabel={(option) => t(`templateCategories.${option}`)}
        onChange={setCategory}
      />
      {isChoosingLanguage && (
        <TemplateLanguageSheet value={code} onChange={setCode} onClose={() => setIsChoosingLanguage(false)} />
      )}
    </>
  );
}
