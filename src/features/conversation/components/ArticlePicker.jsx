import { getMessagesPath } from '@dostika/domain/messages';
import { listKeywords } from '@dostika/domain/searchKeywords';
import { rankMatches, rankRelatedRecords } from '@dostika/domain/searchRanking';
import { parseSearchQuery } from '@dostika/domain/searchText';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import PickerStatus from '../../../components/PickerStatus';
import SearchSheet from '../../../components/SearchSheet';
import SectionTitle from '../../../components/SectionTitle';
import { useArticles } from '../../../hooks/useArticles';
import { selectDocument } from '../../../store/documents/documentSelectors';
import ArticleChoice from './ArticleChoice';

const SUGGESTION_COUNT = 3;
// A sheet does not virtualize its rows.
const MAX_VISIBLE_COUNT = 15;

function selectLastCustomerText(state, conversationId) {
  const messageId = selectDocument(state, 'conversations', conversationId)?.lastInboundMessageId;
  return selectDocument(state, getMessagesPath(conversationId), messageId)?.body ?? '';
}

/** Offers the articles that match the customer's last message, and a search. `onInsert` receives Markdown. */
export default function ArticlePicker({ conversationId, onInsert, onClose }) {
  const { t } = useTranslation();
  const query = useArticles();
  const articles = query.documents;
  const [searchText, setSearchText] = useState('');
  const [expandedId, setExpandedId] = useState(null);
  const customerText = useSelector((state) => selectLastCustomerText(state, conversationId));
  const relatedArticles = useMemo(
    () => rankRelatedRecords('articles', articles, listKeywords(customerText)).slice(0, SUGGESTION_COUNT),
    [articles, customerText],
  );
  const terms = useMemo(() => parseSearchQuery(searchText), [searchText]);
  const suggestions = terms.length > 0 ? [] : relatedArticles;
  const matches = rankMatches('articles', articles, terms);
  const otherMatches = matches.filter((article) => !suggestions.includes(article));

  function insertMarkdown(markdown) {
    onClose();
    onInsert(markdown);
  }

  function renderChoice(article) {
    return (
      <ArticleChoice
        key={article.id}
        article={article}
        terms={terms}
        isExpanded={article.id === expandedId}
        onToggle={() => setExpandedId(article.id === expandedId ? null : article.id)}
        onInsert={insertMarkdown}
      />
    );
  }

  return (
    <SearchSheet
      title={t('articlePicker.title')}
      searchLabel={t('articles.search')}
      onChangeSearchText={setSearchText}
      onClose={onClose}
    >
      {suggestions.length > 0 && <SectionTitle title={t('articlePicker.suggested')} />}
      {suggestions.map(renderChoice)}
      {suggestions.length > 0 && otherMatches.length > 0 && <SectionTitle title={t('articlePicker.others')} />}
      {otherMatches.slice(0, MAX_VISIBLE_COUNT).map(renderChoice)}
      <PickerStatus search={{ ...query, documents: matches, hasMore: otherMatches.length > MAX_VISIBLE_COUNT }} />
    </SearchSheet>
  );
}
