import { MAX_IMPORT_ROW_COUNT } from '@dostika/domain/contactTable';
import { MAX_CSV_MEGABYTES } from '@dostika/domain/csv';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import Banner from '../../../components/Banner';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFormatters } from '../../../i18n/useFormatters';
import { pickContactTable } from '../../../store/contacts/contactFileThunks';
import { SPACING } from '../../../theme/metrics';
import ImportProgress from '../components/ImportProgress';
import ImportResult from '../components/ImportResult';
import ImportSetup from '../components/ImportSetup';
import { useContactImport } from '../hooks/useContactImport';

function FileChoice({ onPick }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatNumber } = useFormatters();
  const picking = useAsyncAction(async () => onPick(await dispatch(pickContactTable())), { isErrorInline: true });

  return (
    <>
      {picking.errorText && <Banner message={picking.errorText} style={styles.banner} />}
      <EmptyState
        icon="document-text-outline"
        title={t('contactImport.introTitle')}
        message={t('contactImport.introMessage', {
          rowLimit: formatNumber(MAX_IMPORT_ROW_COUNT),
          sizeLimit: MAX_CSV_MEGABYTES,
        })}
        action={{ label: t('contactImport.chooseFile'), isPending: picking.isPending, onPress: picking.runAction }}
      />
    </>
  );
}

export default function ContactImportScreen({ navigation }) {
  const { t } = useTranslation();
  const [table, setTable] = useState(null);
  const { progress, refusedRows, errorText, startImport, resumeImport } = useContactImport();

  function renderStep() {
    if (!table) {
      return <FileChoice onPick={setTable} />;
    }
    if (!progress) {
      return (
        <ImportSetup
          table={table}
          onChangeFile={() => setTable(null)}
          onStart={(options) => startImport(table.rows, options)}
        />
      );
    }
    if (!refusedRows) {
      return <ImportProgress progress={progress} errorText={errorText} onResume={resumeImport} />;
    }
    return (
      <ImportResult
        headers={table.headers}
        outcomeCounts={progress.outcomeCounts}
        refusedRows={refusedRows}
        onDone={navigation.goBack}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('contactImport.title')} onBack={navigation.goBack} />
      {renderStep()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg },
});
