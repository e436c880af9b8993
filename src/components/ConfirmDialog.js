import { Button } from "./Button";
import { Dialog } from "./Dialog";

/** Asks before a destructive action. */
export function ConfirmDialog({ title, message, confirmLabel, cancelLabel = "Cancel", onConfirm, onCancel }) {
  return (
    <Dialog icon="alert" tone="warning" title={title} message={message} onClose={onCancel}>
      <Button label={cancelLabel} onPress={onCancel} />
      <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
    </Dialog>
  );
}
