import { ACCENTS, COLORS } from "./tokens";

/** Returns the colors for drawing code, for `colorScheme` ("light" or "dark") and a tool `group`. */
export function createTheme(colorScheme, group) {
  const isDark = colorScheme === "dark";
  const { fill, line, glow, textOnLight } = ACCENTS[group];
  return {
    isDark,
    colors: isDark ? COLORS.dark : COLORS.light,
    accent: { fill, line, glow, text: isDark ? glow : textOnLight, tint: `${line}${isDark ? "2E" : "1C"}` },
  };
}

/** Reports and plans are printed and sent to clients, so they are dark on white in either color scheme. */
export const PRINT_THEME = createTheme("light", "measurement");
