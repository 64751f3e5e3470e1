import { MAX_NOTE_LENGTH } from '@dostika/domain/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import { playSuccessHaptic } from '../../../components/haptics';
import SegmentedControl from '../../../components/SegmentedControl';
import Sheet from '../../../components/Sheet';
import TextField from '../../../components/TextField';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useToast } from '../../../hooks/useToast';
import { transferConversation } from '../../../store/conversations/conversationThunks';
import { selectUsersById } from '../../../store/workspace/workspaceSelectors';
import { SPACING } from '../../../theme/metrics';
import TeamChoices from './TeamChoices';
import TeammateChoices from './TeammateChoices';

function TransferForm({ conversation, onTransferred }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const usersById = useSelector(selectUsersById);
  const [targetField, setTargetField] = useState('userId');
  const [target, setTarget] = useState(null);
  const [note, setNote] = useState('');

  const transfer = useAsyncAction(
    async () => {
      const { assigneeId } = await dispatch(
        transferConversation({ conversationId: conversation.id, [targetField]: target.id, note }),
      );
      playSuccessHaptic();
      showToast(t('transfer.done', { name: usersById[assigneeId]?.name ?? target.name }));
      onTransferred();
    },
    { isErrorInline: true },
  );

  function changeTargetField(field) {
    setTargetField(field);
    setTarget(null);
  }

  const Choices = targetField === 'userId' ? TeammateChoices : TeamChoices;
  const targetOptions = [
    { value: 'userId', label: t('transfer.teammates') },
    { value: 'teamId', label: t('transfer.teams') },
  ];
  return (
    <>
      <SegmentedControl options={targetOptions} value={targetField} style={styles.tabs} onChange={changeTargetField} />
      <Choices excludedUserId={conversation.assigneeId} selectedId={target?.id} onSelect={setTarget} />
      <View style={styles.footer}>
        <TextField
          multiline
          label={t('transfer.noteLabel')}
          value={note}
          maxLength={MAX_NOTE_LENGTH}
          onChangeText={setNote}
        />
        {transfer.errorText && <Banner message={transfer.errorText} />}
        <Button
          label={target ? t('transfer.confirmTo', { name: target.name }) : t('transfer.confirm')}
          isDisabled={!target}
          isPending={transfer.isPending}
          onPress={transfer.runAction}
        />
      </View>
    </>
  );
}

export default function TransferSheet({ conversation, onTransferred, onClose }) {
  const { t } = useTranslation();

  return (
    <Sheet title={t('transfer.title')} onClose={onClose}>
      <TransferForm conversation={conversation} onTransferred={onTransferred} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  footer: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
