import Icon from './Icon';
import ListRow from './ListRow';

/** A ListRow that opens a screen or a sheet. */
export default function NavigationRow({ trailing, ...props }) {
  return (
    <ListRow
      trailing={
        <>
          {trailing}
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </>
      }
      {...props}
    />
  );
}
