import { useMemo, useState } from 'react';

import { listDistinctValues } from '../articleOptions';

export const ALL_LANGUAGES = 'all';

/** Returns the `articles` of the chosen `language` and `category`. A choice that has lost its last article is ignored. */
export function useArticleFilters(allArticles) {
  const [chosenLanguage, setLanguage] = useState(ALL_LANGUAGES);
  const [chosenCategory, setCategory] = useState(null);

  return useMemo(() => {
    const languages = listDistinctValues(allArticles, 'language');
    const language = languages.includes(chosenLanguage) ? chosenLanguage : ALL_LANGUAGES;
    const articlesInLanguage = allArticles.filter((article) => [ALL_LANGUAGES, article.language].includes(language));
    const categories = listDistinctValues(articlesInLanguage, 'category');
    const category = categories.includes(chosenCategory) ? chosenCategory : null;
    const articles = articlesInLanguage.filter((article) => category === null || article.category === category);
    return { articles, languages, language, setLanguage, categories, category, setCategory };
  }, [allArticles, chosenLanguage, chosenCategory]);
}
