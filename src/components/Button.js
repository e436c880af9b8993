import { clsx } from "clsx";
import { ActivityIndicator, Pressable } from "react-native";
import { useTheme } from "../hooks/useTheme";
import { Icon } from "./Icon";
import { Text, useToneColor } from "./Text";

const TONES = { primary: "white", secondary: "primary", tinted: "accent", destructive: "danger", plain: "secondary" };

/** `variant` is "primary", "secondary", "tinted" (accent text, for a panel), "destructive" or "plain". */
export function Button({ label, variant = "primary", icon, isDisabled = false, isBusy = false, className, ...props }) {
  const { colors, accent, isDark } = useTheme();
  const tone = TONES[variant];
  const color = useToneColor(tone);
  const backgroundColors = {
    primary: accent.fill,
    tinted: isDark ? accent.tint : colors.surface,
    plain: "transparent",
  };

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      className={clsx(
        "min-h-13 flex-row items-center justify-center gap-1.5 rounded-button px-3 py-1 active:opacity-70",
        isDisabled && "opacity-40",
        className,
      )}
      style={{ backgroundColor: backgroundColors[variant] ?? colors.surface }}
      {...props}
    >
      {isBusy && <ActivityIndicator color={color} />}
      {icon && !isBusy && <Icon name={icon} size={19} tone={tone} />}
      <Text variant="heading" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
