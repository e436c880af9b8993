import { renderHook } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { useColumnCount } from "./useColumnCount";

test.each([
  [390, 1, 3],
  [390, 1.5, 2],
  [320, 1, 2],
])("a %d pt window at font scale %d has %d columns", (width, fontScale, expected) => {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });

  expect(renderHook(useColumnCount).result.current).toBe(expected);
});
