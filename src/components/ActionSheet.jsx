import ListRow from './ListRow';
import Sheet from './Sheet';

/** A menu. Each action is `{ label, icon, isDanger?, onPress }`; falsy entries are skipped. */
export default function ActionSheet({ title, actions, onClose }) {
  function selectAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {actions.filter(Boolean).map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          icon={action.icon}
          isDanger={action.isDanger}
          onPress={() => selectAction(action)}
        />
      ))}
    </Sheet>
  );
}
