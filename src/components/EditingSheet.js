import { useState } from "react";
import { ConfirmDialog } from "./ConfirmDialog";
import { Sheet } from "./Sheet";

/** A Sheet that asks before it closes while `isEdited`. */
export function EditingSheet({ isEdited, onClose, children, ...sheetProps }) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Sheet {...sheetProps} isLocked={isEdited} onClose={isEdited ? () => setIsConfirmingDiscard(true) : onClose}>
      {children}
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard your changes?"
          message="What you typed will be lost."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
