import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { convertToRadians } from "../../core/math/numbers";
import { useTheme } from "../../hooks/useTheme";

/** The diameter of a dial's face, inside its ticks, as a fraction of the dial's. */
export const FACE_FRACTION = 0.86;

function createTickPath(stepDeg, innerRadius) {
  const segments = Array.from({ length: 360 / stepDeg }, (_, index) => {
    const angleRad = convertToRadians(index * stepDeg);
    const formatPoint = (radius) =>
      `${(radius * Math.cos(angleRad)).toFixed(2)} ${(radius * Math.sin(angleRad)).toFixed(2)}`;
    return `M${formatPoint(innerRadius)}L${formatPoint(99)}`;
  });
  return segments.join("");
}

const MINOR_TICK_PATH = createTickPath(5, 95.5);
const MAJOR_TICK_PATH = createTickPath(30, 91);

/** A ring of ticks, five degrees apart, that fills its parent. */
export const DialTicks = memo(function DialTicks() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
      <Path d={MINOR_TICK_PATH} stroke={colors.secondary} strokeOpacity={0.6} strokeWidth={0.8} strokeLinecap="round" />
      <Path d={MAJOR_TICK_PATH} stroke={colors.muted} strokeWidth={1.1} strokeLinecap="round" />
    </Svg>
  );
});
