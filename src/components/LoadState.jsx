import { useTranslation } from 'react-i18next';

import { translateError } from '../i18n/translateError';
import EmptyState from './EmptyState';
import SkeletonList from './SkeletonList';

/**
 * What a screen shows while it has no data. `query` is the result of useLiveQuery, useLiveDocument or useRequest;
 * `emptyState` holds the EmptyState props for a server answer with nothing in it.
 */
export default function LoadState({ query, emptyState }) {
  const { t } = useTranslation();

  switch (query.status) {
    case 'loading':
      return <SkeletonList />;
    case 'offline':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('loadState.offlineTitle')}
          message={t('loadState.offlineMessage')}
        />
      );
    case 'error':
      return (
        <EmptyState
          icon={query.error.reason === 'permission-denied' ? 'lock-closed-outline' : 'alert-circle-outline'}
          tone="danger"
          title={t('loadState.errorTitle')}
          message={translateError(t, query.error)}
          action={{ label: t('common.retry'), onPress: query.retryLoad }}
        />
      );
    default:
      return <EmptyState {...emptyState} />;
  }
}
