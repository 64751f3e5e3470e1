import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import FilterChip from '../../../components/FilterChip';
import { createLanguageOptions } from '../articleOptions';
import { ALL_LANGUAGES } from '../hooks/useArticleFilters';

/** Takes the result of useArticleFilters as its props. */
export default function ArticleFilters({ languages, language, setLanguage, categories, category, setCategory }) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {languages.length > 1 && (
        <FilterChip
          title={t('settings.language')}
          options={[{ value: ALL_LANGUAGES, label: t('articles.allLanguages') }, ...createLanguageOptions(languages)]}
          value={language}
          onChange={setLanguage}
        />
      )}
      {categories.map((name) => (
        <Chip
          key={name}
          label={name}
          isActive={name === category}
          onPress={() => setCategory(name === category ? null : name)}
        />
      ))}
    </ChipRow>
  );
}
