import { View } from "react-native";
import { useTheme } from "../hooks/useTheme";

/** `progress` is a fraction from 0 to 1. */
export function ProgressBar({ label, progress }) {
  const { accent } = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 self-stretch overflow-hidden rounded-full bg-track"
    >
      <View className="h-full rounded-full" style={{ width: `${percent}%`, backgroundColor: accent.line }} />
    </View>
  );
}
