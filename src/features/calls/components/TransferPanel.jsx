import { normalizeDialString } from '@dostika/domain/dialStrings';
import { formatPhoneNumber } from '@dostika/domain/phoneNumbers';
import { MAX_QUERY_LENGTH, normalizeSearchText } from '@dostika/domain/searchText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AvailabilityPill from '../../../components/AvailabilityPill';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import ChoiceRow from '../../../components/ChoiceRow';
import KeyboardAvoidingArea from '../../../components/KeyboardAvoidingArea';
import ListHint from '../../../components/ListHint';
import SearchField from '../../../components/SearchField';
import { useDefaultCountry } from '../../../hooks/useDefaultCountry';
import { selectUserId } from '../../../store/session/sessionSlice';
import { selectUsersByAvailability } from '../../../store/workspace/workspaceSelectors';
import { SPACING } from '../../../theme/metrics';
import { useScreenSize } from '../../../theme/useScreenSize';
import { useTheme } from '../../../theme/useTheme';

/** Returns the teammates that match `searchText`, available ones first, and then the number that it spells. */
function useTransferTargets(searchText) {
  const users = useSelector(selectUsersByAvailability);
  const userId = useSelector(selectUserId);
  const typedNumber = normalizeDialString(searchText, useDefaultCountry());
  const query = normalizeSearchText(searchText);

  const teammates = users
    .filter(
      ({ id, name, extension }) =>
        id !== userId && extension && normalizeSearchText(`${name} ${extension}`).includes(query),
    )
    .map((teammate) => ({ number: teammate.extension, teammate }));
  const isOtherNumber = typedNumber !== null && !users.some(({ extension }) => extension === typedNumber);
  return isOtherNumber ? [...teammates, { number: typedNumber }] : teammates;
}

function TargetRow({ target: { number, teammate }, ...rowProps }) {
  const { t } = useTranslation();
  if (!teammate) {
    return (
      <ChoiceRow
        leading={<Avatar id={number} icon="keypad" size={40} />}
        title={formatPhoneNumber(number)}
        {...rowProps}
      />
    );
  }
  return (
    <ChoiceRow
      leading={<Avatar id={teammate.id} name={teammate.name} size={40} />}
      title={teammate.name}
      subtitle={t('calls.extension', { extension: number })}
      trailing={<AvailabilityPill availability={teammate.availability} />}
      {...rowProps}
    />
  );
}

/** Part of the call's window, which would cover a sheet. */
export default function TransferPanel({ onTransfer, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isNarrow } = useScreenSize();
  const [searchText, setSearchText] = useState('');
  const [selectedNumber, setSelectedNumber] = useState(null);
  const targets = useTransferTargets(searchText);
  const selectedTarget = targets.length === 1 ? targets[0] : targets.find(({ number }) => number === selectedNumber);

  return (
    <KeyboardAvoidingArea>
      <View style={[styles.panel, isNarrow && styles.narrowPanel, { backgroundColor: colors.card }]}>
        <SearchField
          label={t('callTransfer.search')}
          value={searchText}
          maxLength={MAX_QUERY_LENGTH}
          style={styles.inset}
          onChangeText={setSearchText}
        />
        <ScrollView keyboardShouldPersistTaps="handled">
          {targets.map((target) => (
            <TargetRow
              key={target.number}
              target={target}
              isSelected={target === selectedTarget}
              onPress={() => setSelectedNumber(target.number)}
            />
          ))}
          {targets.length === 0 && <ListHint text={t('callTransfer.noTeammates')} />}
        </ScrollView>
        <View style={[styles.buttons, styles.inset]}>
          <Button variant="neutral" label={t('common.cancel')} style={styles.button} onPress={onClose} />
          <Button
            label={t('callTransfer.action')}
            isDisabled={!selectedTarget}
            style={styles.button}
            onPress={() => onTransfer(selectedTarget.number)}
          />
        </View>
      </View>
    </KeyboardAvoidingArea>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: SPACING.sm, marginHorizontal: SPACING.lg, paddingVertical: SPACING.lg, borderRadius: 32 },
  narrowPanel: { marginHorizontal: SPACING.xs },
  inset: { marginHorizontal: SPACING.lg },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
