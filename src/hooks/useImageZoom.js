import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { clampValue } from "../core/math/numbers";

const MAX_SCALE = 8;
const MAX_TAP_DISTANCE_PT = 10;

/**
 * Returns the gesture and the animated style of a ZoomableImage whose unzoomed photo is at `imageRect`.
 * A pan can bring the photo's top or bottom edge up to `overscrollPt` into the view.
 */
export function useImageZoom({ viewSize, imageRect, overscrollPt, onTap }) {
  // `x` and `y` are the offset of the photo's center from the view's center, in points.
  const transform = useSharedValue({ x: 0, y: 0, scale: 1 });
  const viewCenter = { x: viewSize.width / 2, y: viewSize.height / 2 };

  function setTransform(x, y, scale) {
    "worklet";
    const maxX = Math.max(0, (imageRect.width * scale - viewSize.width) / 2);
    const maxY = Math.max(0, (imageRect.height * scale - viewSize.height) / 2) + overscrollPt;
    transform.set({ x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY), scale });
  }

  /** The part of the photo at `focalPoint` stays in position. */
  function multiplyScale(factor, focalPoint) {
    "worklet";
    const { x, y, scale } = transform.get();
    const nextScale = clampValue(scale * factor, 1, MAX_SCALE);
    const focalX = focalPoint.x - viewCenter.x;
    const focalY = focalPoint.y - viewCenter.y;
    const ratio = nextScale / scale;
    setTransform(focalX + (x - focalX) * ratio, focalY + (y - focalY) * ratio, nextScale);
  }

  function moveImage(changeX, changeY) {
    "worklet";
    const { x, y, scale } = transform.get();
    setTransform(x + changeX, y + changeY, scale);
  }

  const pinch = Gesture.Pinch()
    .withTestId("image-pinch")
    .onChange(({ scaleChange, focalX, focalY }) => multiplyScale(scaleChange, { x: focalX, y: focalY }));

  const pan = Gesture.Pan()
    .withTestId("image-pan")
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => moveImage(changeX, changeY));

  const tap = Gesture.Tap()
    .withTestId("image-tap")
    .enabled(onTap !== undefined)
    .maxDistance(MAX_TAP_DISTANCE_PT)
    .onStart((event) => {
      const { x: offsetX, y: offsetY, scale } = transform.get();
      const displayedSize = { width: imageRect.width * scale, height: imageRect.height * scale };
      const x = 0.5 + (event.x - viewCenter.x - offsetX) / displayedSize.width;
      const y = 0.5 + (event.y - viewCenter.y - offsetY) / displayedSize.height;
      if (x >= 0 && x <= 1 && y >= 0 && y <= 1) scheduleOnRN(onTap, { x, y }, displayedSize);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), tap),
    animatedStyle,
    moveImage,
    zoomImage: (factor) => multiplyScale(factor, viewCenter),
  };
}
