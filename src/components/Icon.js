import Ionicons from "@expo/vector-icons/Ionicons";
import Svg, { Path } from "react-native-svg";
import { LINE_ICON_PATHS } from "./lineIconPaths";
import { useToneColor } from "./Text";

/** A decorative icon. `name` is a tool id, another key of LINE_ICON_PATHS or an Ionicons name. */
export function Icon({ name, size = 22, tone = "primary", color }) {
  const toneColor = useToneColor(tone);
  const paths = LINE_ICON_PATHS[name];
  if (!paths) return <Ionicons name={name} size={size} color={color ?? toneColor} aria-hidden />;

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={paths.join("")}
        fill="none"
        stroke={color ?? toneColor}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
