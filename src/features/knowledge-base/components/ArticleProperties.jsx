import { LANGUAGES } from '@dostika/domain/administrationSchemas';
import { MAX_CATEGORY_LENGTH } from '@dostika/domain/articles';
import { normalizeSearchText } from '@dostika/domain/searchText';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Chip from '../../../components/Chip';
import FormTextField from '../../../components/FormTextField';
import OptionSheet from '../../../components/OptionSheet';
import RowGroup from '../../../components/RowGroup';
import SelectField from '../../../components/SelectField';
import SwitchRow from '../../../components/SwitchRow';
import { useArticles } from '../../../hooks/useArticles';
import { LANGUAGE_NAMES } from '../../../i18n/languages';
import { SPACING } from '../../../theme/metrics';
import { createLanguageOptions, listDistinctValues } from '../articleOptions';

const MAX_SUGGESTION_COUNT = 8;

/** The category, language and visibility fields of the article form. */
export default function ArticleProperties({ control }) {
  const { t } = useTranslation();
  const { value: category, onChange: setCategory } = useController({ control, name: 'category' }).field;
  const { value: language, onChange: setLanguage } = useController({ control, name: 'language' }).field;
  const { value: isPublic, onChange: setIsPublic } = useController({ control, name: 'isPublic' }).field;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const articles = useArticles().documents.filter((article) => article.language === language);
  const suggestions = listDistinctValues(articles, 'category')
    .filter((name) => name !== category && normalizeSearchText(name).includes(normalizeSearchText(category)))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <>
      <View>
        <FormTextField
          control={control}
          name="category"
          label={t('articles.category')}
          maxLength={MAX_CATEGORY_LENGTH}
        />
        <View style={styles.suggestions}>
          {suggestions.map((name) => (
            <Chip key={name} label={name} onPress={() => setCategory(name)} />
          ))}
        </View>
      </View>
      <SelectField
        label={t('settings.language')}
        icon="language-outline"
        valueText={LANGUAGE_NAMES[language]}
        onPress={() => setIsSheetOpen(true)}
      />
      <RowGroup label={t('articles.visibility')}>
        <SwitchRow
          icon={isPublic ? 'globe-outline' : 'lock-closed-outline'}
          title={t('articles.public')}
          subtitle={isPublic ? t('articles.publicHint') : t('articles.internalHint')}
          isOn={isPublic}
          onChange={setIsPublic}
        />
      </RowGroup>
      {isSheetOpen && (
        <OptionSheet
          title={t('settings.language')}
          options={createLanguageOptions(LANGUAGES)}
          value={language}
          onChange={setLanguage}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
