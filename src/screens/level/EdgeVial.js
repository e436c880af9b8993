import { View } from "react-native";
import { computeBubbleOffset, computeBubbleTravel } from "../../core/sensors/computeBubbleOffset";
import { LEVEL_TOLERANCE_DEG } from "../../core/sensors/levelReading";
import { Bubble } from "./Bubble";

const BUBBLE_INSET_PT = 10;
const BUBBLE_ASPECT_RATIO = 1.6;
const MARK_WIDTH_PT = 2;
// 2%, the usual fall of a drain or a patio.
const OUTER_MARK_ANGLE_DEG = 1.15;

/** A tubular vial. The bubble fits between the inner marks while the tilt is within tolerance. */
export function EdgeVial({ tiltDeg, width, height, color }) {
  const bubbleHeight = height - 2 * BUBBLE_INSET_PT;
  const bubbleWidth = bubbleHeight * BUBBLE_ASPECT_RATIO;
  const maxTravel = (width - bubbleWidth) / 2;
  const getMarkSpan = (angleDeg) => bubbleWidth + 2 * (maxTravel * computeBubbleTravel(angleDeg) + MARK_WIDTH_PT);

  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full border"
      style={{ width, height, borderColor: `${color}73`, backgroundColor: `${color}1A` }}
    >
      <Bubble x={computeBubbleOffset(tiltDeg).x * maxTravel} width={bubbleWidth} height={bubbleHeight} color={color} />
      <View className="absolute h-full border-x-2 border-primary" style={{ width: getMarkSpan(LEVEL_TOLERANCE_DEG) }} />
      <View
        className="absolute h-full border-x-2 border-primary opacity-25"
        style={{ width: getMarkSpan(OUTER_MARK_ANGLE_DEG) }}
      />
    </View>
  );
}
