import Icon from './Icon';
import ListRow from './ListRow';

/** A ListRow that is one choice of several. Pass `role="checkbox"` when several can be chosen. */
export default function ChoiceRow({ isSelected, trailing, ...props }) {
  const indicator = (
    <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} color={isSelected ? 'primary' : 'textSecondary'} />
  );

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <>
          {trailing}
          {indicator}
        </>
      }
      {...props}
    />
  );
}
