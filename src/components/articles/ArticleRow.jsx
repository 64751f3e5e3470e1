import { convertMarkdownToPlainText } from '@dostika/domain/markdownText';
import { createExcerpt } from '@dostika/domain/searchHighlights';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import Icon from '../Icon';
import RecordRow from '../RecordRow';
import StatusPill from '../StatusPill';

// The first lines suffice for an excerpt that has no match to find.
const LEAD_LENGTH = 400;

/** An article's title and an excerpt, with what matches `terms` highlighted. */
export default function ArticleRow({ article, terms, trailingIcon = 'chevron-forward', onPress }) {
  const { t } = useTranslation();
  const { title, body, isPublic } = article;
  const excerpt = useMemo(
    () => createExcerpt(convertMarkdownToPlainText(terms.length > 0 ? body : body.slice(0, LEAD_LENGTH)), terms),
    [body, terms],
  );
  const trailing = (
    <>
      {!isPublic && <StatusPill tone="warning" label={t('articles.internal')} />}
      <Icon name={trailingIcon} size={18} color="textSecondary" />
    </>
  );

  return (
    <RecordRow
      title={title}
      titleLineCount={2}
      subtitle={excerpt}
      terms={terms}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
