import { useImperativeHandle } from "react";
import { Image, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { computeImageRect } from "../core/geometry/imageFit";
import { useImageZoom } from "../hooks/useImageZoom";
import { useViewSize } from "../hooks/useViewSize";

export const ZOOM_STEP_FACTOR = 1.5;
const PAN_STEP_PT = 120;
// A covering photo extends under the header and the panel, and must be able to move clear of them.
const COVER_OVERSCROLL_PT = 200;

const ACCESSIBILITY_ACTIONS = [
  { name: "zoomIn", label: "Zoom in" },
  { name: "zoomOut", label: "Zoom out" },
  { name: "panLeft", label: "Look left" },
  { name: "panRight", label: "Look right" },
  { name: "panUp", label: "Look up" },
  { name: "panDown", label: "Look down" },
];

/**
 * Fills its parent with a photo that can be pinched and panned.
 * - `image`: {uri, width, height}. `resizeMode` is "contain" or "cover".
 * - `children`: an overlay in the photo's rectangle, which zooms with it.
 * - `onTap(point, displayedSize)`: `point` is {x, y} from 0 to 1 across the photo, and `displayedSize` is the zoomed
 *   photo's {width, height} in points.
 * - `ref`: receives {zoomImage(factor)}, for zoom buttons.
 */
export function ZoomableImage({ image, label, resizeMode = "contain", onTap, ref, children }) {
  const [viewSize, handleLayout] = useViewSize();
  const imageRect = computeImageRect(image, viewSize, resizeMode);
  const overscrollPt = resizeMode === "cover" ? COVER_OVERSCROLL_PT : 0;
  const { gesture, animatedStyle, moveImage, zoomImage } = useImageZoom({ viewSize, imageRect, overscrollPt, onTap });
  useImperativeHandle(ref, () => ({ zoomImage }));

  const actionHandlers = {
    zoomIn: () => zoomImage(ZOOM_STEP_FACTOR),
    zoomOut: () => zoomImage(1 / ZOOM_STEP_FACTOR),
    panLeft: () => moveImage(PAN_STEP_PT, 0),
    panRight: () => moveImage(-PAN_STEP_PT, 0),
    panUp: () => moveImage(0, PAN_STEP_PT),
    panDown: () => moveImage(0, -PAN_STEP_PT),
  };

  return (
    <GestureDetector gesture={gesture}>
      <View testID="zoomable-image" collapsable={false} className="flex-1 overflow-hidden" onLayout={handleLayout}>
        <Animated.View style={[{ position: "absolute", ...imageRect }, animatedStyle]}>
          <View
            accessible
            role="img"
            aria-label={label}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) => actionHandlers[nativeEvent.actionName]()}
            className="absolute inset-0"
          >
            {/* By default, Android decodes a local file at the view's size, which blurs when zoomed. */}
            <Image source={{ uri: image.uri }} resizeMethod="none" fadeDuration={0} style={StyleSheet.absoluteFill} />
          </View>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
