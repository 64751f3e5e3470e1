import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import ChoiceRow from '../../../components/ChoiceRow';
import { playSelectionHaptic } from '../../../components/haptics';
import Sheet from '../../../components/Sheet';
import { SPACING } from '../../../theme/metrics';

/** A filter chip that selects any number of `values`. Each change applies at once. */
export default function MultipleChoiceChip({ title, values, selectedValues, getLabel, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const summary = selectedValues.map(getLabel).join(`${t('tickets.listSeparator')} `);

  function toggleValue(toggledValue) {
    playSelectionHaptic();
    onChange(
      values.filter((value) =>
        value === toggledValue ? !selectedValues.includes(value) : selectedValues.includes(value),
      ),
    );
  }

  return (
    <>
      <Chip
        hasMenu
        label={summary || title}
        aria-label={t('common.labelledValue', { label: title, value: summary || t('tickets.anyValue') })}
        isActive={summary !== ''}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {values.map((value) => (
            <ChoiceRow
              key={value}
              role="checkbox"
              title={getLabel(value)}
              isSelected={selectedValues.includes(value)}
              onPress={() => toggleValue(value)}
            />
          ))}
          <View style={styles.buttons}>
            <Button variant="neutral" label={t('common.clear')} style={styles.button} onPress={() => onChange([])} />
            <Button label={t('pickers.done')} style={styles.button} onPress={() => setIsOpen(false)} />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  button: { flex: 1 },
});
