import { createContext, use, useMemo } from "react";
import { useColorScheme } from "react-native";
import { createTheme } from "../theme/createTheme";

/** The tool group whose accent colors the components below it. */
export const AccentContext = createContext("measurement");

/** Returns {isDark, colors, accent}. The accent is that of `group`, or else of the nearest AccentContext. */
export function useTheme(group) {
  const colorScheme = useColorScheme();
  const contextGroup = use(AccentContext);
  return useMemo(() => createTheme(colorScheme, group ?? contextGroup), [colorScheme, group, contextGroup]);
}
