import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useTheme } from "../../hooks/useTheme";
import { useViewSize } from "../../hooks/useViewSize";
import { SPRING_CONFIG } from "../../theme/tokens";

const MARKER_SIZE_PT = 76;
const MARKER_START_SCALE = 1.4;
const MARKER_DURATION_MS = 1200;

/** The camera image. A pinch calls `onPinch(scaleFactor)`, and a tap focuses where the device can. */
export function LiveImage({ camera: { preview, features, focusAt }, onPinch }) {
  const { accent } = useTheme();
  const markerPosition = useSharedValue({ x: 0, y: 0 });
  const markerScale = useSharedValue(1);
  const markerOpacity = useSharedValue(0);
  const [viewSize, handleLayout] = useViewSize();
  const hasFocus = features?.hasFocus === true;

  function handleFocus({ x, y }) {
    "worklet";
    markerPosition.set({ x, y });
    markerScale.set(MARKER_START_SCALE);
    markerScale.set(withSpring(1, SPRING_CONFIG));
    markerOpacity.set(1);
    markerOpacity.set(withDelay(MARKER_DURATION_MS, withTiming(0), ReduceMotion.Never));
    scheduleOnRN(focusAt, { x, y });
  }

  const pinch = Gesture.Pinch()
    .withTestId("zoom-pinch")
    .onChange(({ scaleChange }) => scheduleOnRN(onPinch, scaleChange));
  const tap = Gesture.Tap().withTestId("focus-tap").enabled(hasFocus).onStart(handleFocus);

  const markerStyle = useAnimatedStyle(() => ({
    opacity: markerOpacity.get(),
    transform: [
      { translateX: markerPosition.get().x - MARKER_SIZE_PT / 2 },
      { translateY: markerPosition.get().y - MARKER_SIZE_PT / 2 },
      { scale: markerScale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(pinch, tap)}>
      <View
        accessible
        role="img"
        aria-label="Camera image"
        accessibilityActions={hasFocus ? [{ name: "activate", label: "Focus on the center" }] : []}
        collapsable={false}
        className="flex-1"
        onAccessibilityAction={() => handleFocus({ x: viewSize.width / 2, y: viewSize.height / 2 })}
        onLayout={handleLayout}
      >
        {preview}
        <Animated.View pointerEvents="none" style={[{ position: "absolute", left: 0, top: 0 }, markerStyle]}>
          <View
            className="rounded-card border-[2.5px]"
            style={{
              width: MARKER_SIZE_PT,
              height: MARKER_SIZE_PT,
              borderColor: accent.line,
              boxShadow: "0 0 0 1.5px #FFFFFFCC",
            }}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
