import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import LoadState from './LoadState';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';

/** The whole screen while `query`, the result of useLiveDocument, has no document. */
export default function RecordLoadScreen({ query, emptyState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
      <LoadState
        query={query}
        emptyState={
          emptyState ?? {
            icon: 'help-circle-outline',
            title: t('records.missingTitle'),
            message: t('errors.not-found'),
          }
        }
      />
    </Screen>
  );
}
