import { View } from "react-native";
import { OVERLAY_COLORS } from "../theme/tokens";
import { Icon } from "./Icon";
import { Text, useToneColor } from "./Text";

/** `tone` is "neutral", "success", "warning" or "danger". `isOverlay` fills the chip, for use on a camera image. */
export function StatusChip({ label, tone = "neutral", icon, isOverlay = false }) {
  const tintedTone = tone === "neutral" ? "muted" : tone;
  const textTone = isOverlay ? "white" : tintedTone;
  const color = useToneColor(textTone);
  return (
    <View
      aria-live="polite"
      className="max-w-full flex-row items-center gap-1.5 self-center rounded-full px-3.5 py-1.5"
      style={{ backgroundColor: isOverlay ? OVERLAY_COLORS[tone] : `${color}1A` }}
    >
      <Icon name={icon ?? "ellipse"} size={icon ? 16 : 8} tone={textTone} />
      <Text variant="caption" weight="semibold" tone={textTone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
