import * as z from 'zod/mini';

import { LANGUAGES } from './administrationSchemas.js';
import { createRequiredTextSchema } from './schemas.js';

export const MAX_ARTICLE_COUNT = 2000;
export const MAX_ARTICLE_TITLE_LENGTH = 200;
export const MAX_CATEGORY_LENGTH = 60;
export const MAX_ARTICLE_BODY_LENGTH = 20000;

export const ARTICLE_FIELD_SCHEMAS = {
  title: createRequiredTextSchema(MAX_ARTICLE_TITLE_LENGTH),
  category: createRequiredTextSchema(MAX_CATEGORY_LENGTH),
  language: z.enum(LANGUAGES),
  isPublic: z.boolean(),
  body: createRequiredTextSchema(MAX_ARTICLE_BODY_LENGTH),
};

/** Returns `{ category, articles }` groups. Both levels are in the alphabetical order of `language`. */
export function groupByCategory(articles, language) {
  const collator = new Intl.Collator(language);
  const categories = [...new Set(articles.map(({ category }) => category))];
  return categories
    .sort((first, second) => collator.compare(first, second))
    .map((category) => ({
      category,
      articles: articles
        .filter((article) => article.category === category)
        .sort((first, second) => collator.compare(first.title, second.title)),
    }));
}
