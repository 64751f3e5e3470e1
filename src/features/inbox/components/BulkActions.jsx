import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import { playErrorHaptic, playSuccessHaptic } from '../../../components/haptics';
import { useToast } from '../../../hooks/useToast';
import { SPACING } from '../../../theme/metrics';
import { useTheme } from '../../../theme/useTheme';
import BulkCloseSheet from './BulkCloseSheet';
import BulkFailureSheet from './BulkFailureSheet';
import BulkTransferSheet from './BulkTransferSheet';

const SHEETS_BY_ACTION = { transfer: BulkTransferSheet, close: BulkCloseSheet };

/** The buttons below a selection, and their sheets, which outlast the selected rows. */
export default function BulkActions({ selection }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const showToast = useToast();
  // `action.conversations` are the versions that the user saw, so a later message still prevents a close.
  const [action, setAction] = useState(null);
  const [report, setReport] = useState(null);
  const startAction = (name) => setAction({ name, conversations: selection.selectedConversations });

  function finishAction(failures) {
    const total = action.conversations.length;
    const title = t(`selection.results.${action.name}`, { done: total - failures.length, total });
    setAction(null);
    selection.clearSelection();
    if (failures.length === 0) {
      playSuccessHaptic();
      showToast(title);
    } else {
      playErrorHaptic();
      setReport({ title, failures });
    }
  }

  function openConversation({ id }) {
    setReport(null);
    navigation.navigate('Conversation', { conversationId: id });
  }

  const BulkSheet = SHEETS_BY_ACTION[action?.name];
  return (
    <>
      {selection.selectedIds.length > 0 && (
        <View role="toolbar" style={[styles.toolbar, { borderColor: colors.border }]}>
          <Button
            variant="tonal"
            label={t('selection.transfer')}
            style={styles.button}
            onPress={() => startAction('transfer')}
          />
          <Button label={t('selection.close')} style={styles.button} onPress={() => startAction('close')} />
        </View>
      )}
      {action && (
        <BulkSheet conversations={action.conversations} onFinish={finishAction} onClose={() => setAction(null)} />
      )}
      {report && <BulkFailureSheet {...report} onOpen={openConversation} onClose={() => setReport(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
