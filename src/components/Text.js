import { clsx } from "clsx";
import { Text as NativeText } from "react-native";
import { useTheme } from "../hooks/useTheme";
import { MAX_FONT_SCALE } from "../theme/tokens";

const VARIANTS = {
  title: { className: "text-title tracking-[-1px]", weight: "bold" },
  subtitle: { className: "text-subtitle tracking-[-0.5px]", weight: "bold" },
  heading: { className: "text-heading tracking-[-0.2px]", weight: "semibold" },
  body: { className: "text-body", weight: "regular" },
  caption: { className: "text-caption", weight: "regular" },
  overline: { className: "text-overline uppercase tracking-[0.5px]", weight: "semibold" },
  micro: { className: "text-overline", weight: "semibold" },
};

const WEIGHT_CLASSES = { regular: "font-regular", medium: "font-medium", semibold: "font-semibold", bold: "font-bold" };

/** Returns the color of `tone`: "accent", "white" or a role of COLORS, such as "secondary" or "danger". */
export function useToneColor(tone) {
  const { colors, accent } = useTheme();
  if (tone === "accent") return accent.text;
  return tone === "white" ? "#FFFFFF" : colors[tone];
}

/** `isNumeric` selects tabular figures, so that a changing number keeps its width. */
export function Text({ variant = "body", weight, tone = "primary", isNumeric = false, className, style, ...props }) {
  const color = useToneColor(tone);
  return (
    <NativeText
      className={clsx(VARIANTS[variant].className, WEIGHT_CLASSES[weight ?? VARIANTS[variant].weight], className)}
      style={[{ color }, isNumeric && { fontVariant: ["tabular-nums"] }, style]}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
