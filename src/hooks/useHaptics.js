import { useCallback } from "react";
import { useServices } from "./useServices";
import { useStores } from "./useStores";

/** Returns `playHaptic(eventName)`, which does nothing while the haptics setting is off. */
export function useHaptics() {
  const { haptics } = useServices();
  const { settings } = useStores();
  return useCallback(
    (eventName) => {
      if (settings.getState().value.haptics) haptics.playHaptic(eventName);
    },
    [haptics, settings],
  );
}
