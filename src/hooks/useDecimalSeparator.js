import { useMemo } from "react";
import { useServices } from "./useServices";

/** Reading the locale is a synchronous native call, so it is not repeated on each keystroke. */
export function useDecimalSeparator() {
  const { locale } = useServices();
  return useMemo(() => locale.getDecimalSeparator(), [locale]);
}
