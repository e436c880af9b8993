import { useWindowDimensions } from "react-native";

// Narrower than this, "Circumference" does not fit in a third of the window.
const MIN_THREE_COLUMN_WIDTH_PT = 350;

export function useColumnCount() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_THREE_COLUMN_WIDTH_PT ? 2 : 3;
}
