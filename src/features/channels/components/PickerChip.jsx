import { useState } from 'react';

import Chip from '../../../components/Chip';
import { usePlatformAdapters } from '../../../hooks/usePlatformAdapters';

/** A Chip that opens the system's date or time picker. */
export default function PickerChip({ title, mode, value, onChange, ...chipProps }) {
  const { DateTimePicker } = usePlatformAdapters();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip {...chipProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimePicker title={title} mode={mode} value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
