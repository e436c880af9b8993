import { useHaptics } from "./useHaptics";
import { useServices } from "./useServices";
import { useToast } from "./useToast";

/** Returns `copyText(text)`, which copies to the clipboard and confirms with a toast. */
export function useCopyText() {
  const { clipboard } = useServices();
  const playHaptic = useHaptics();
  const showToast = useToast();

  return async function copyText(text) {
    const isCopied = await clipboard.copyText(text).catch(() => false);
    if (!isCopied) {
      showToast({ message: "Couldn't copy. Please try again.", tone: "error" });
      return;
    }
    playHaptic("select");
    showToast({ message: `Copied ${text}`, tone: "success" });
  };
}
