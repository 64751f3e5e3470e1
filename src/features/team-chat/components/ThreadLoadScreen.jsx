import { useTranslation } from 'react-i18next';

import RecordLoadScreen from '../../../components/RecordLoadScreen';

/** The whole screen while `query`, the result of useTeamThread, has no document. */
export default function ThreadLoadScreen({ query }) {
  const { t } = useTranslation();
  return (
    <RecordLoadScreen
      query={query}
      emptyState={{
        icon: 'lock-closed-outline',
        title: t('teamChat.noAccessTitle'),
        message: t('errors.not-thread-member'),
      }}
    />
  );
}
