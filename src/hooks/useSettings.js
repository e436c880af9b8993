import { useCallback } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useStores } from "./useStores";
import { useWriteErrorToast } from "./useToast";

export function useSettings(selector) {
  return useStore(useStores().settings, (state) => selector(state.value));
}

/** Returns the FormatOptions for formatValue and formatLength. */
export function useFormatOptions() {
  return useSettings(
    useShallow(({ unitSystem, decimals, inchDenominator }) => ({ unitSystem, decimals, inchDenominator })),
  );
}

/** Returns `updateSettings(changes)`, which resolves to whether they were stored. A failure shows a toast. */
export function useUpdateSettings() {
  const updateValue = useStore(useStores().settings, (state) => state.updateValue);
  const showWriteError = useWriteErrorToast();
  return useCallback(
    async (changes) => {
      try {
        await updateValue((settings) => ({ ...settings, ...changes }));
        return true;
      } catch {
        showWriteError("Couldn't save that change");
        return false;
      }
    },
    [updateValue, showWriteError],
  );
}
