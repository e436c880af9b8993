import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { Icon } from "../../components/Icon";
import { useTheme } from "../../hooks/useTheme";

const TURN_DURATION_MS = 900;

/** A phone on a marked spot, seen from above. It makes a half turn when `isTurned` becomes true. */
export function CalibrationDiagram({ isTurned }) {
  const { accent } = useTheme();
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(isTurned ? "180deg" : "0deg", { duration: TURN_DURATION_MS }) }],
  }));

  return (
    <View aria-hidden className="my-1 self-center rounded-card border-2 border-dashed border-secondary p-1.5">
      <Animated.View style={rotationStyle}>
        <View
          className="h-24 w-14 items-center justify-center rounded-field border-2"
          style={{ borderColor: accent.line, backgroundColor: accent.tint }}
        >
          <View className="absolute top-1.5 h-1 w-4 rounded-full" style={{ backgroundColor: accent.line }} />
          <Icon name="arrow-up" size={26} tone="accent" />
        </View>
      </Animated.View>
    </View>
  );
}
