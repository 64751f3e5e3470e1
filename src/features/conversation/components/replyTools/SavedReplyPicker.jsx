import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import InlineLoadState from '../../../../components/InlineLoadState';
import PickerStatus from '../../../../components/PickerStatus';
import SavedReplyRow from '../../../../components/SavedReplyRow';
import SearchSheet from '../../../../components/SearchSheet';
import { useSavedReplySearch } from '../../hooks/useSavedReplySearch';

// A sheet does not virtualize its rows.
const MAX_VISIBLE_COUNT = 30;

export default function SavedReplyPicker({ conversationId, onInsert, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { query, matches } = useSavedReplySearch(conversationId, searchText);

  function insertReply({ body }) {
    onClose();
    onInsert(body);
  }

  return (
    <SearchSheet
      title={t('savedReplies.title')}
      searchLabel={t('savedReplies.search')}
      onChangeSearchText={setSearchText}
      onClose={onClose}
    >
      {matches.slice(0, MAX_VISIBLE_COUNT).map((reply) => (
        <SavedReplyRow key={reply.id} reply={reply} onPress={insertReply} />
      ))}
      {query.documents.length === 0 ? (
        <InlineLoadState query={query} hint={t('savedReplies.emptyPickerHint')} />
      ) : (
        <PickerStatus search={{ documents: matches, hasMore: matches.length > MAX_VISIBLE_COUNT }} />
      )}
    </SearchSheet>
  );
}
