import { useTranslation } from 'react-i18next';

import ListHint from './ListHint';
import SkeletonList from './SkeletonList';
import StaleDataBanner from './StaleDataBanner';

/** The line under a picker's rows. `search` is the result of useRecordSearch. */
export default function PickerStatus({ search }) {
  const { t } = useTranslation();
  const isEmpty = search.documents.length === 0;

  switch (search.status) {
    case 'loading':
      return isEmpty && <SkeletonList rowCount={3} />;
    case 'offline':
      return <ListHint text={t('search.offlineHint')} />;
    case 'error':
      return <StaleDataBanner query={search} />;
    default:
      return (
        (isEmpty || search.hasMore) && <ListHint text={isEmpty ? t('pickers.noMatches') : t('pickers.searchForMore')} />
      );
  }
}
