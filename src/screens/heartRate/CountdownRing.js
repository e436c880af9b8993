import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../hooks/useTheme";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const VIEW_SIZE = 256;
const STROKE_WIDTH = 12;
const RADIUS = (VIEW_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const HALF_CIRCLE = `a${RADIUS} ${RADIUS} 0 0 1 0`;
const RING_PROPS = {
  d: `M${VIEW_SIZE / 2} ${STROKE_WIDTH / 2}${HALF_CIRCLE} ${2 * RADIUS}${HALF_CIRCLE} ${-2 * RADIUS}`,
  fill: "none",
  strokeWidth: STROKE_WIDTH,
  strokeLinecap: "round",
};
const ADVANCE_TIMING = { duration: 1000, easing: Easing.linear };
const RESET_TIMING = { duration: 250 };

/** A ring that covers its parent, and fills clockwise to `progress` (from 0 to 1) over one second. */
export function CountdownRing({ progress }) {
  const { colors, accent } = useTheme();
  const fraction = useSharedValue(0);

  useEffect(() => {
    fraction.set(withTiming(progress, progress === 0 ? RESET_TIMING : ADVANCE_TIMING));
  }, [fraction, progress]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
    strokeOpacity: fraction.get() > 0 ? 1 : 0,
  }));

  return (
    <Svg viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`} style={StyleSheet.absoluteFill} aria-hidden>
      <Path {...RING_PROPS} stroke={colors.track} />
      <AnimatedPath
        {...RING_PROPS}
        stroke={accent.line}
        strokeDasharray={`${CIRCUMFERENCE} ${2 * CIRCUMFERENCE}`}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}
