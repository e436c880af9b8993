import { useAsyncAction } from "../hooks/useAsyncAction";
import { useHaptics } from "../hooks/useHaptics";
import { useToast } from "../hooks/useToast";
import { ActionButton } from "./ActionButton";

/** Freezes or resumes a camera image. A rejection of the async `onFreeze` shows a toast. */
export function FreezeButton({ isFrozen, canFreeze, onFreeze, onResume }) {
  const playHaptic = useHaptics();
  const showToast = useToast();
  const [runFreeze, isFreezing] = useAsyncAction(onFreeze, () =>
    showToast({ message: "Couldn't freeze the image. Please try again.", tone: "error" }),
  );

  function handleFreeze() {
    playHaptic("select");
    runFreeze();
  }

  if (isFrozen) return <ActionButton icon="play" label="Go live" caption="Live" onPress={onResume} />;
  return <ActionButton icon="pause" label="Freeze" isDisabled={!canFreeze || isFreezing} onPress={handleFreeze} />;
}
