import { formatCsv } from '@dostika/domain/csv';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import SectionTitle from '../../../components/SectionTitle';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { shareCsvFile } from '../../../store/contacts/contactFileThunks';
import { SPACING } from '../../../theme/metrics';
import { translateRefusal } from '../translateRefusal';
import ImportCounts from './ImportCounts';
import RefusedRow from './RefusedRow';

export default function ImportResult({ headers, outcomeCounts, refusedRows, onDone }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const hasRefusedRows = refusedRows.length > 0;

  const sharing = useAsyncAction(() => {
    const rows = refusedRows.map(({ refusal, cells }) => [translateRefusal(t, refusal), ...cells]);
    return dispatch(shareCsvFile('not-imported.csv', formatCsv([[t('contactImport.reason'), ...headers], ...rows])));
  });

  const summary = (
    <>
      <AppText role="heading" size="heading" weight="bold" style={styles.title}>
        {t('contactImport.finished')}
      </AppText>
      <ImportCounts outcomeCounts={outcomeCounts} />
      {hasRefusedRows && <SectionTitle title={t('contactImport.refusedRows')} />}
    </>
  );
  return (
    <>
      <FlashList
        data={refusedRows}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        ListHeaderComponent={summary}
        renderItem={({ item }) => <RefusedRow rowNumber={item.rowNumber} refusal={item.refusal} />}
      />
      <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
        {hasRefusedRows && (
          <Button
            variant="tonal"
            icon="share-outline"
            label={t('contactImport.shareRefused')}
            isPending={sharing.isPending}
            onPress={sharing.runAction}
          />
        )}
        <Button label={t('contactImport.done')} onPress={onDone} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { padding: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
