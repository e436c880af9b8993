import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { ConfirmDialog } from "./ConfirmDialog";

/** Asks before the screen is left while `hasUnsavedResult` is true. */
export function UnsavedResultGuard({ hasUnsavedResult }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedResult, ({ data }) => setBlockedAction(data.action));

  function handleDiscard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title="Leave without saving?"
      message="This result hasn't been saved yet."
      confirmLabel="Discard"
      cancelLabel="Stay here"
      onConfirm={handleDiscard}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
