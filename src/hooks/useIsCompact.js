import { useWindowDimensions } from "react-native";

const COMPACT_HEIGHT_PT = 700;

/** Returns whether the window is short enough that controls need their smaller size. */
export function useIsCompact() {
  return useWindowDimensions().height < COMPACT_HEIGHT_PT;
}
