import { useTranslation } from 'react-i18next';

import InlineLoadState from './InlineLoadState';

/** The line under a picker's rows. `search` is the result of useRecordSearch. */
export default function PickerStatus({ search }) {
  const { t } = useTranslation();
  const hint = search.documents.length === 0 ? t('pickers.noMatches') : search.hasMore && t('pickers.searchForMore');
  return <InlineLoadState query={search} hint={hint} />;
}
