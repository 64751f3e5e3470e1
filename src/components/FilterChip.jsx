import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from './Chip';
import OptionSheet from './OptionSheet';

/** A chip that shows the chosen option and opens an OptionSheet. It is highlighted unless the first is chosen. */
export default function FilterChip({ title, options, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value) ?? options[0];

  return (
    <>
      <Chip
        hasMenu
        label={selectedOption.label}
        aria-label={t('common.labelledValue', { label: title, value: selectedOption.label })}
        isActive={selectedOption !== options[0]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
