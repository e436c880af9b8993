import { clsx } from "clsx";
import { Pressable } from "react-native";
import { useTheme } from "../hooks/useTheme";
import { OVERLAY_COLORS } from "../theme/tokens";
import { Icon } from "./Icon";

/** A round 44 pt button. `variant` is "surface", "control" (on a panel), "overlay" (on a camera image) or "accent". */
export function IconButton({ icon, label, variant = "surface", isDisabled = false, onPress }) {
  const { colors, accent } = useTheme();
  const filledColors = { overlay: OVERLAY_COLORS.neutral, accent: accent.fill };
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx("size-11 items-center justify-center rounded-full active:opacity-60", isDisabled && "opacity-40")}
      style={{ backgroundColor: filledColors[variant] ?? colors[variant] }}
    >
      <Icon name={icon} size={22} tone={variant in filledColors ? "white" : "primary"} />
    </Pressable>
  );
}
