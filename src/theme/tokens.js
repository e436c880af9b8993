export const COLORS = {
  light: {
    background: "#F2F2F7",
    surface: "#FFFFFF",
    separator: "#E5E5EA",
    primary: "#1C1C1E",
    secondary: "#6C6C70",
    // Secondary text on a translucent panel or a track, where `secondary` is under a 4.5:1 contrast.
    muted: "#48484C",
    track: "#7878801F",
    selected: "#FFFFFF",
    sheet: "#F2F2F7",
    panel: "#F4F2F0DB",
    control: "#FFFFFFB3",
    success: "#15803D",
    warning: "#92400E",
    danger: "#D70015",
  },
  dark: {
    background: "#000000",
    surface: "#1C1C1E",
    separator: "#2C2C2E",
    primary: "#FFFFFF",
    secondary: "#98989F",
    muted: "#C7C7CC",
    track: "#7878803D",
    selected: "#545458",
    sheet: "#0E0E10",
    panel: "#161618E0",
    control: "#FFFFFF1F",
    success: "#34C759",
    warning: "#FF9F0A",
    danger: "#FF6961",
  },
};

/** Per tool group: `fill` goes under white text, `line` draws, `glow` is the glow and the text color on dark. */
export const ACCENTS = {
  measurement: { fill: "#2563EB", line: "#3B82F6", glow: "#60A5FA", textOnLight: "#1D5BE0" },
  camera: { fill: "#DB2777", line: "#EC4899", glow: "#F472B6", textOnLight: "#C81E68" },
  sensor: { fill: "#047857", line: "#10B981", glow: "#34D399", textOnLight: "#047857" },
  utility: { fill: "#7C3AED", line: "#8B5CF6", glow: "#A78BFA", textOnLight: "#7C3AED" },
};

/** For graphics. Text uses the `success`, `warning` and `danger` roles of COLORS. */
export const STATUS_COLORS = { success: "#34C759", warning: "#FF9500", danger: "#FF3B30" };

/** Fills under white text over a camera image, the same in both themes. */
export const OVERLAY_COLORS = { neutral: "#141416C7", success: "#15803D", warning: "#B45309", danger: "#C81E1E" };

export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

/** Half the height of Inter's digits. A baseline this far below a point centers SVG text on it on every platform. */
export const BASELINE_OFFSET_EM = 0.36;

/** [font size, line height] */
export const TYPE_SCALE_PT = {
  title: [32, 40],
  subtitle: [22, 28],
  heading: [17, 22],
  body: [15, 21],
  caption: [13, 18],
  overline: [11, 15],
};

export const RADII_PT = { field: 12, button: 14, card: 20, panel: 24 };

export const MAX_CONTENT_WIDTH_PT = 640;
export const MAX_FONT_SCALE = 1.5;
export const SPRING_CONFIG = { damping: 22, stiffness: 240, mass: 0.8 };
