import { clsx } from "clsx";
import { Pressable } from "react-native";
import { useTheme } from "../hooks/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** An icon-over-label button for a BlurPanel. With a boolean `isOn`, it is a switch. */
export function PanelButton({ icon, label, isOn, isDisabled = false, className, ...props }) {
  const { colors, accent } = useTheme();
  const tone = isOn ? "white" : "primary";
  return (
    <Pressable
      role={isOn === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      className={clsx(
        "min-h-13 min-w-11 items-center justify-center gap-0.5 rounded-button px-1.5 py-1 active:opacity-60",
        isDisabled && "opacity-40",
        className,
      )}
      style={{ backgroundColor: isOn ? accent.fill : colors.control }}
      {...props}
    >
      <Icon name={icon} size={20} tone={tone} />
      <Text variant="micro" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
}
