import { useTranslation } from 'react-i18next';

import ListHint from './ListHint';
import SkeletonList from './SkeletonList';
import StaleDataBanner from './StaleDataBanner';

/** The state of `query` below rows that share a screen with other content. `hint` shows once it has loaded. */
export default function InlineLoadState({ query, hint }) {
  const { t } = useTranslation();

  switch (query.isLoadingMore ? 'loading' : query.status) {
    case 'loading':
      return <SkeletonList rowCount={2} />;
    case 'offline':
      return <ListHint text={t('search.offlineHint')} />;
    case 'error':
      return <StaleDataBanner query={query} />;
    default:
      return hint ? <ListHint text={hint} /> : null;
  }
}
