import { useWindowDimensions } from "react-native";
import { fitReadoutSize } from "../../components/Readout";
import { useIsCompact } from "../../hooks/useIsCompact";
import { MAX_CONTENT_WIDTH_PT } from "../../theme/tokens";

// The screen's margins, the card's padding and the button beside the value.
const RESERVED_WIDTH_PT = 116;
const MIN_SIZE_PT = 13;

/** Returns the font size at which a {number, unit} fits on one line of a card. */
export function useValueSize(parts) {
  const contentWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH_PT);
  const maxSize = useIsCompact() ? 36 : 46;
  return Math.max(MIN_SIZE_PT, fitReadoutSize(parts, contentWidth - RESERVED_WIDTH_PT, maxSize));
}
