import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { useServices } from "../../hooks/useServices";

/** Delays leaving until the scanner has stopped, which needs its view. With `hasProgress`, it asks first. */
export function ScanExitGuard({ hasProgress }) {
  const navigation = useNavigation();
  const { roomScanner } = useServices();
  const [blockedAction, setBlockedAction] = useState(null);

  async function leaveScreen(action) {
    setBlockedAction(null);
    await roomScanner.stopScan();
    // After a double tap on Back, the first action has already left the screen.
    if (navigation.isFocused()) navigation.dispatch(action);
  }

  usePreventRemove(true, ({ data }) => (hasProgress ? setBlockedAction(data.action) : leaveScreen(data.action)));

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title="Discard this scan?"
      message="The walls found so far will be lost."
      confirmLabel="Discard"
      cancelLabel="Stay here"
      onConfirm={() => leaveScreen(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
