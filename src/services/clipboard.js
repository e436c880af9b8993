import { setStringAsync } from "expo-clipboard";

export const clipboard = {
  /** Resolves to whether `text` was copied. */
  copyText: (text) => setStringAsync(text),
};
