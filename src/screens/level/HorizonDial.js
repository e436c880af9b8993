import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { SPRING_CONFIG } from "../../theme/tokens";
import { DialTicks, FACE_FRACTION } from "./DialTicks";

/** A half-filled dial whose horizon turns by `angleDeg`. It shows the angles that are beyond a vial's range. */
export function HorizonDial({ angleDeg, size, color }) {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withSpring(`${angleDeg.toFixed(2)}deg`, SPRING_CONFIG) }],
  }));
  const faceSize = size * FACE_FRACTION;

  return (
    <View className="absolute" style={{ width: size, height: size }}>
      <DialTicks />
      <Animated.View style={[{ flex: 1, alignItems: "center", justifyContent: "center" }, rotationStyle]}>
        <View
          className="justify-end overflow-hidden rounded-full border"
          style={{ width: faceSize, height: faceSize, borderColor: `${color}73`, backgroundColor: `${color}0D` }}
        >
          <View className="h-1/2" style={{ backgroundColor: `${color}38` }} />
        </View>
        <View className="absolute h-[3px] w-full rounded-full" style={{ backgroundColor: color }} />
      </Animated.View>
      <View className="absolute inset-0 flex-row items-center justify-center gap-3">
        <View className="h-0.5 w-1/4 rounded-full bg-primary" />
        <View className="size-2 rounded-full bg-primary" />
        <View className="h-0.5 w-1/4 rounded-full bg-primary" />
      </View>
    </View>
  );
}
