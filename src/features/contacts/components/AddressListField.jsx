import { MAX_ADDRESS_COUNT } from '@dostika/domain/contacts';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { SPACING } from '../../../theme/metrics';

/** One row for each phone or email. `renderField` receives `{ ref, label, value, errorText, trailing, onChange }`. */
export default function AddressListField({ control, name, label, addLabel, blankValue, renderField }) {
  const { t } = useTranslation();
  const {
    field: { ref, value: values, onChange },
    fieldState: { error: errors },
  } = useController({ control, name });
  // After a failed submission, the form focuses the input that has `ref`.
  const firstErrorIndex = values.findIndex((value, index) => errors?.[index]);

  function renderRow(value, index) {
    const rowLabel = index === 0 ? label : `${label} ${index + 1}`;
    const removeButton = (
      <View style={styles.removeButton}>
        <IconButton
          icon="remove-circle-outline"
          size={20}
          color="textSecondary"
          label={t('pickers.remove', { label: rowLabel })}
          onPress={() => onChange(values.filter((_, otherIndex) => otherIndex !== index))}
        />
      </View>
    );
    return (
      <View key={index} style={[styles.row, index > 0 && styles.laterRow]}>
        {renderField({
          ref: index === firstErrorIndex ? ref : undefined,
          label: rowLabel,
          value,
          errorText: errors?.[index] && t([`validation.${errors[index].message}`, 'validation.invalid']),
          trailing: values.length > 1 && removeButton,
          onChange: (nextValue) =>
            onChange(values.map((other, otherIndex) => (otherIndex === index ? nextValue : other))),
        })}
      </View>
    );
  }

  return (
    <View>
      {values.map(renderRow)}
      {values.length < MAX_ADDRESS_COUNT && (
        <Button
          variant="text"
          icon="add"
          label={addLabel}
          style={styles.addButton}
          onPress={() => onChange([...values, blankValue])}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm },
  laterRow: { marginTop: SPACING.md },
  removeButton: { marginEnd: -SPACING.md },
  addButton: { alignSelf: 'flex-start', marginBottom: -SPACING.md, paddingStart: 0 },
});
