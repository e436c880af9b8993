import { useWindowDimensions } from "react-native";
import { useLayoutSize } from "./useLayoutSize";

/** Like useLayoutSize, for a view of about the window's size, which stands in until the first layout. */
export function useViewSize() {
  const { width, height } = useWindowDimensions();
  const [layoutSize, handleLayout] = useLayoutSize();
  return [layoutSize ?? { width, height }, handleLayout];
}
