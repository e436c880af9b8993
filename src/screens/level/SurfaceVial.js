import { View } from "react-native";
import { computeBubbleOffset, computeBubbleTravel } from "../../core/sensors/computeBubbleOffset";
import { LEVEL_TOLERANCE_DEG } from "../../core/sensors/levelReading";
import { useTheme } from "../../hooks/useTheme";
import { Bubble } from "./Bubble";
import { DialTicks, FACE_FRACTION } from "./DialTicks";

const BUBBLE_FRACTION = 0.19;
const TARGET_BORDER_PT = 2;

/** A round vial, `size` points wide. The bubble fits inside the center ring while the tilt is within tolerance. */
export function SurfaceVial({ tiltDeg, size, color }) {
  const { colors } = useTheme();
  const faceSize = size * FACE_FRACTION;
  const bubbleSize = size * BUBBLE_FRACTION;
  const maxTravel = (faceSize - bubbleSize) / 2;
  const targetSize = bubbleSize + 2 * (maxTravel * computeBubbleTravel(LEVEL_TOLERANCE_DEG) + TARGET_BORDER_PT);
  const offset = computeBubbleOffset(tiltDeg);
  const gridColor = `${colors.secondary}40`;

  return (
    <View className="absolute items-center justify-center" style={{ width: size, height: size }}>
      <DialTicks />
      <Ring size={faceSize} borderColor={`${color}73`} backgroundColor={`${color}1A`} />
      <Ring size={(faceSize + targetSize) / 2} borderColor={gridColor} />
      <View className="absolute h-px" style={{ width: faceSize, backgroundColor: gridColor }} />
      <View className="absolute w-px" style={{ height: faceSize, backgroundColor: gridColor }} />
      <Bubble x={offset.x * maxTravel} y={offset.y * maxTravel} width={bubbleSize} height={bubbleSize} color={color} />
      <Ring size={targetSize} borderColor={colors.primary} borderWidth={TARGET_BORDER_PT} />
    </View>
  );
}

function Ring({ size, ...style }) {
  return <View className="absolute rounded-full" style={{ width: size, height: size, borderWidth: 1, ...style }} />;
}
