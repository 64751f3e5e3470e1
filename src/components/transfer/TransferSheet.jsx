import { MAX_NOTE_LENGTH } from '@dostika/domain/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import Banner from '../Banner';
import Button from '../Button';
import SegmentedControl from '../SegmentedControl';
import Sheet from '../Sheet';
import TextField from '../TextField';
import TeamChoices from './TeamChoices';
import TeammateChoices from './TeammateChoices';

function TransferForm({ action, teammateChoices, teams }) {
  const { t } = useTranslation();
  const [targetField, setTargetField] = useState('userId');
  const [target, setTarget] = useState(null);
  const [note, setNote] = useState('');

  function changeTargetField(field) {
    if (field !== targetField) {
      setTargetField(field);
      setTarget(null);
      teammateChoices.onChangeSearchText('');
    }
  }

  const targetOptions = [
    { value: 'userId', label: t('transfer.teammates') },
    { value: 'teamId', label: t('transfer.teams') },
  ];
  return (
    <>
      <SegmentedControl options={targetOptions} value={targetField} style={styles.tabs} onChange={changeTargetField} />
      {targetField === 'userId' ? (
        <TeammateChoices {...teammateChoices} selectedId={target?.id} onSelect={setTarget} />
      ) : (
        <TeamChoices teams={teams} selectedId={target?.id} onSelect={setTarget} />
      )}
      <View style={styles.footer}>
        <TextField
          multiline
          label={t('transfer.noteLabel')}
          value={note}
          maxLength={MAX_NOTE_LENGTH}
          onChangeText={setNote}
        />
        {action.errorText && <Banner message={action.errorText} />}
        <Button
          label={target ? t('transfer.confirmTo', { name: target.name }) : t('transfer.confirm')}
          isDisabled={!target}
          isPending={action.isPending}
          onPress={() => action.runAction({ [targetField]: target.id, note }, target.name)}
        />
      </View>
    </>
  );
}

/** `transfer` is the result of useTransfer. */
export default function TransferSheet({ title, transfer, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <TransferForm {...transfer} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  footer: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
