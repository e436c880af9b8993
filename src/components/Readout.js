import { Text } from "./Text";

/** A large number with a smaller, muted unit. `size` is in points. Degree and percent signs keep the number's style. */
export function Readout({ number, unit = "", size = 40, tone = "primary", unitTone = "secondary", ...props }) {
  const isInlineUnit = unit === "°" || unit === "%" || unit === "";
  return (
    <Text
      isNumeric
      weight="bold"
      tone={tone}
      numberOfLines={1}
      adjustsFontSizeToFit
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: Math.round(size * 1.2), letterSpacing: -size * 0.03 }}
      {...props}
    >
      {isInlineUnit ? number + unit : number}
      {!isInlineUnit && (
        <Text
          weight="semibold"
          tone={unitTone}
          allowFontScaling={false}
          style={{ fontSize: Math.max(12, size * 0.45), lineHeight: Math.round(size * 1.2), letterSpacing: 0 }}
        >
          {` ${unit}`}
        </Text>
      )}
    </Text>
  );
}
