import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import FloatingButton from '../../../components/FloatingButton';
import ListHint from '../../../components/ListHint';
import NavigationRow from '../../../components/NavigationRow';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import Sheet from '../../../components/Sheet';
import StatusPill from '../../../components/StatusPill';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { OUTCOME_CODES_QUERY } from '../../../store/calls/callQueries';
import OutcomeCodeForm from '../components/OutcomeCodeForm';

const NEW_CODE = { id: null, label: '' };

export default function OutcomeCodesScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const query = useLiveQuery(OUTCOME_CODES_QUERY);
  const [editedCode, setEditedCode] = useState(null);
  const closeSheet = () => setEditedCode(null);

  function renderCode({ item: code }) {
    const pill = code.active
      ? { label: t('outcomeCodes.active'), tone: 'accent' }
      : { label: t('outcomeCodes.inactive') };
    return (
      <NavigationRow
        icon="pricetag-outline"
        title={code.label}
        trailing={<StatusPill {...pill} />}
        onPress={() => setEditedCode(code)}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('outcomeCodes.title')} onBack={navigation.goBack} />
      <QueryList
        query={query}
        emptyState={{ icon: 'pricetags-outline', title: t('outcomeCodes.emptyTitle'), message: t('outcomeCodes.hint') }}
        ListHeaderComponent={<ListHint text={t('outcomeCodes.hint')} />}
        renderItem={renderCode}
      />
      <FloatingButton
        icon="add"
        label={t('outcomeCodes.add')}
        bottomInset={insets.bottom}
        onPress={() => setEditedCode(NEW_CODE)}
      />
      {editedCode && (
        <Sheet title={editedCode.id ? t('outcomeCodes.edit') : t('outcomeCodes.add')} onClose={closeSheet}>
          <OutcomeCodeForm code={editedCode} onSaved={closeSheet} />
        </Sheet>
      )}
    </Screen>
  );
}
