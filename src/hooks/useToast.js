import { useCallback } from "react";
import { useStore } from "zustand";
import { useServices } from "./useServices";
import { useStores } from "./useStores";

/** Returns `showToast({message, tone, action, durationMs})`. */
export function useToast() {
  return useStore(useStores().toasts, (state) => state.showToast);
}

/** Returns `showWriteError(summary)`, which shows a failed write with its likely cause. */
export function useWriteErrorToast() {
  const { files } = useServices();
  const showToast = useToast();
  return useCallback(
    (summary) => {
      const advice = files.isDiskFull() ? "Storage is full. Free up space and try again." : "Please try again.";
      showToast({ message: `${summary}. ${advice}`, tone: "error" });
    },
    [files, showToast],
  );
}
