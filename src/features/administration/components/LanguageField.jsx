import { useState } from 'react';
import { useController } from 'react-hook-form';

import OptionSheet from '../../../components/OptionSheet';
import SelectField from '../../../components/SelectField';
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from '../../../i18n/languages';

export default function LanguageField({ control, name, label }) {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField label={label} valueText={LANGUAGE_NAMES[value]} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={label}
          options={LANGUAGE_OPTIONS}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
