import ChoiceRow from './ChoiceRow';
import { playSelectionHaptic } from './haptics';
import Sheet from './Sheet';

/** Chooses one of `options`, each `{ value, label, icon?, leading?, subtitle? }`, and closes. */
export default function OptionSheet({ title, options, value, onChange, onClose }) {
  function selectOption(optionValue) {
    playSelectionHaptic();
    onClose();
    onChange(optionValue);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {options.map(({ value: optionValue, label, ...rowProps }) => (
        <ChoiceRow
          key={optionValue}
          title={label}
          isSelected={optionValue === value}
          onPress={() => selectOption(optionValue)}
          {...rowProps}
        />
      ))}
    </Sheet>
  );
}
