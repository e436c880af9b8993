import { IconWell } from "./IconWell";
import { ListGroup, ListRow } from "./List";
import { Sheet } from "./Sheet";

/** A sheet of `actions`, [{label, caption, icon, onPress}], that closes when one is chosen. */
export function ActionSheet({ title, actions, onClose }) {
  function handleSelect(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            aria-label={action.label}
            label={action.label}
            caption={action.caption}
            leading={<IconWell name={action.icon} size={40} />}
            onPress={() => handleSelect(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
