import { clsx } from "clsx";
import { BlurView } from "expo-blur";
import { StyleSheet, View } from "react-native";
import { useIsCompact } from "../hooks/useIsCompact";
import { useTheme } from "../hooks/useTheme";
import { RADII_PT } from "../theme/tokens";

/** The frosted control panel. Android cannot blur a camera surface, so the fill alone keeps text legible. */
export function BlurPanel({ children }) {
  const { isDark } = useTheme();
  const isCompact = useIsCompact();
  return (
    <View className="overflow-hidden rounded-panel border border-white/50 dark:border-white/15">
      <BlurView
        intensity={40}
        tint={isDark ? "dark" : "light"}
        style={[StyleSheet.absoluteFill, { borderRadius: RADII_PT.panel }]}
      />
      <View className={clsx("bg-panel", isCompact ? "gap-1.5 p-2.5" : "gap-2.5 p-3.5")}>{children}</View>
    </View>
  );
}
