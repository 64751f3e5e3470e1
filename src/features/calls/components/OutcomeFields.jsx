import { MAX_NOTE_LENGTH } from '@dostika/domain/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import TextField from '../../../components/TextField';
import { SPACING } from '../../../theme/metrics';
import { useScreenSize } from '../../../theme/useScreenSize';

export default function OutcomeFields({ codes, outcomeCodeId, note, errorText, onOutcomeChange, onNoteChange }) {
  const { t } = useTranslation();
  const { isShort } = useScreenSize();

  return (
    <>
      <View>
        <AppText size="label" weight="medium" color={errorText ? 'danger' : 'textSecondary'}>
          {t('wrapUp.outcomeField')}
        </AppText>
        <View role="radiogroup" style={styles.chips}>
          {codes.map(({ id, label }) => (
            <Chip
              key={id}
              role="radio"
              aria-checked={id === outcomeCodeId}
              icon={id === outcomeCodeId ? 'checkmark' : undefined}
              label={label}
              isActive={id === outcomeCodeId}
              onPress={() => onOutcomeChange(id)}
            />
          ))}
        </View>
        {errorText && (
          <AppText role="alert" aria-live="polite" size="caption" color="danger">
            {errorText}
          </AppText>
        )}
      </View>
      <TextField
        multiline
        isCompact={isShort}
        label={t('wrapUp.noteField')}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={onNoteChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
