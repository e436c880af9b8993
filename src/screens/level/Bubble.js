import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { SPRING_CONFIG } from "../../theme/tokens";

/** A glowing bubble that springs to (`x`, `y`) points from the center of a parent that centers its children. */
export function Bubble({ x, y = 0, width, height, color }) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(x, SPRING_CONFIG) }, { translateY: withSpring(y, SPRING_CONFIG) }],
  }));
  const shapeStyle = {
    position: "absolute",
    width,
    height,
    borderRadius: height / 2,
    backgroundColor: color,
    boxShadow: `0 0 ${Math.round(height / 2)}px ${color}B3`,
  };

  return (
    <Animated.View style={[shapeStyle, positionStyle]}>
      <View className="absolute left-[26%] top-[16%] h-[16%] w-[30%] rounded-full bg-white/50" />
    </Animated.View>
  );
}
