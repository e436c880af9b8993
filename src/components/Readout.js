import { Text } from "./Text";

const CHARACTER_WIDTH_EM = 0.56;

/** Returns the largest size up to `maxSize` at which a Readout of {number, unit} fits in `widthPt`. */
export function fitReadoutSize({ number, unit = "" }, widthPt, maxSize) {
  const characterCount = number.length + 0.8 * unit.length;
  return Math.min(maxSize, Math.floor(widthPt / (characterCount * CHARACTER_WIDTH_EM)));
}

/** Returns the {lineHeight, letterSpacing, unitSize} in points of a Readout of `size`. */
export function computeReadoutMetrics(size) {
  return { lineHeight: Math.round(size * 1.2), letterSpacing: -size * 0.03, unitSize: Math.max(12, size * 0.45) };
}

/** A large number with a smaller, muted unit. `size` is in points. Degree and percent signs keep the number's style. */
export function Readout({ number, unit = "", size = 40, tone = "primary", unitTone = "secondary", ...props }) {
  // Android applies a nested line height to the whole line, so the unit repeats the number's.
  const { lineHeight, letterSpacing, unitSize } = computeReadoutMetrics(size);
  const isInlineUnit = unit === "°" || unit === "%" || unit === "";
  return (
    <Text
      isNumeric
      weight="bold"
      tone={tone}
      numberOfLines={1}
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight, maxHeight: lineHeight + 2, letterSpacing }}
      {...props}
    >
      {isInlineUnit ? number + unit : number}
      {!isInlineUnit && (
        <Text
          weight="semibold"
          tone={unitTone}
          allowFontScaling={false}
          style={{ fontSize: unitSize, lineHeight, letterSpacing: 0 }}
        >
          {` ${unit}`}
        </Text>
      )}
    </Text>
  );
}
