import { Image, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { computeImageRect } from "../../core/geometry/imageFit";
import { clampValue } from "../../core/math/numbers";
import { SampleRing } from "./SampleRing";

const STEP_PT = 32;
const MOVES = {
  moveLeft: { label: "Move left", changeX: -STEP_PT, changeY: 0 },
  moveRight: { label: "Move right", changeX: STEP_PT, changeY: 0 },
  moveUp: { label: "Move up", changeX: 0, changeY: -STEP_PT },
  moveDown: { label: "Move down", changeX: 0, changeY: STEP_PT },
};
const ACCESSIBILITY_ACTIONS = Object.entries(MOVES).map(([name, { label }]) => ({ name, label }));

/**
 * Covers the camera image with `still` under a movable ring. A tap places the ring, and a drag moves it from anywhere,
 * so that the finger need not hide it. `onRingMove` receives {x, y} from 0 to 1 across `still`.
 */
export function FrozenImage({ still, viewSize, colorStore, onRingMove }) {
  const imageRect = computeImageRect(still, viewSize, "cover");
  const viewCenter = { x: viewSize.width / 2, y: viewSize.height / 2 };
  const ringOffset = useSharedValue({ x: 0, y: 0 });

  function setRingOffset(offsetX, offsetY) {
    "worklet";
    const x = clampValue(offsetX, -viewCenter.x, viewCenter.x);
    const y = clampValue(offsetY, -viewCenter.y, viewCenter.y);
    ringOffset.set({ x, y });
    scheduleOnRN(onRingMove, { x: 0.5 + x / imageRect.width, y: 0.5 + y / imageRect.height });
  }

  function moveRing({ changeX, changeY }) {
    "worklet";
    setRingOffset(ringOffset.get().x + changeX, ringOffset.get().y + changeY);
  }

  const pan = Gesture.Pan().withTestId("ring-pan").onChange(moveRing);
  const tap = Gesture.Tap()
    .withTestId("ring-tap")
    .onStart(({ x, y }) => setRingOffset(x - viewCenter.x, y - viewCenter.y));

  const ringStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ringOffset.get().x }, { translateY: ringOffset.get().y }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View collapsable={false} className="absolute inset-0 items-center justify-center">
        <Image source={{ uri: still.uri }} fadeDuration={0} style={StyleSheet.absoluteFill} />
        <Animated.View style={ringStyle}>
          <View
            accessible
            role="img"
            aria-label="Sample ring"
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => moveRing(MOVES[nativeEvent.actionName])}
          >
            <SampleRing colorStore={colorStore} imageHeightPt={imageRect.height} />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
