import { useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedProps, useSharedValue, withSpring } from "react-native-reanimated";
import Svg, { Line, Path, Text as SvgText } from "react-native-svg";
import { clampValue, convertToRadians } from "../core/math/numbers";
import { useTheme } from "../hooks/useTheme";
import { FONT_FAMILIES, SPRING_CONFIG } from "../theme/tokens";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const VIEW_WIDTH = 280;
const VIEW_HEIGHT = 238;
const CENTER = 140;
const RADIUS = 128;
const SWEEP_RAD = convertToRadians(240);
const ARC_LENGTH = RADIUS * SWEEP_RAD;
const TICK_FRACTIONS = Array.from({ length: 23 }, (_, index) => index / 22);

function getArcPoint(fraction, radius) {
  const angleRad = (fraction - 0.5) * SWEEP_RAD;
  return { x: CENTER + radius * Math.sin(angleRad), y: CENTER - radius * Math.cos(angleRad) };
}

const ARC_START = getArcPoint(0, RADIUS);
const ARC_END = getArcPoint(1, RADIUS);
const ARC_PROPS = {
  d: `M${ARC_START.x} ${ARC_START.y}A${RADIUS} ${RADIUS} 0 1 1 ${ARC_END.x} ${ARC_END.y}`,
  fill: "none",
  strokeWidth: 16,
  strokeLinecap: "round",
};

/**
 * An arc that springs to `value` (null for no reading), with `children` at its center. `size` is its width.
 * `zones` is [{from, color}] in ascending order, and colors the ticks. `markerValue` marks a reference on the arc.
 */
export function Gauge({
  value,
  minimum,
  maximum,
  size = 280,
  color,
  zones = [],
  markerValue,
  formatLabel = String,
  children,
}) {
  const { colors, accent } = useTheme();
  const getFraction = (scaleValue) => clampValue((scaleValue - minimum) / (maximum - minimum), 0, 1);
  const targetFraction = getFraction(value ?? minimum);
  const fraction = useSharedValue(0);

  useEffect(() => {
    fraction.set(withSpring(targetFraction, SPRING_CONFIG));
  }, [fraction, targetFraction]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - clampValue(fraction.get(), 0.001, 1)),
  }));

  const labelProps = { y: VIEW_HEIGHT - 5, fill: colors.secondary, fontSize: 13, fontFamily: FONT_FAMILIES.regular };

  return (
    <View className="self-center" style={{ width: size, height: (size * VIEW_HEIGHT) / VIEW_WIDTH }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`} aria-hidden>
        <Path {...ARC_PROPS} stroke={colors.track} />
        <AnimatedPath
          {...ARC_PROPS}
          stroke={color ?? accent.line}
          strokeDasharray={`${ARC_LENGTH} ${2 * ARC_LENGTH}`}
          animatedProps={animatedProps}
        />
        {TICK_FRACTIONS.map((tickFraction, index) => (
          <RadialLine
            key={index}
            fraction={tickFraction}
            innerRadius={index % 2 === 0 ? 102 : 106}
            outerRadius={110}
            stroke={zones.findLast((zone) => tickFraction >= getFraction(zone.from))?.color ?? `${colors.secondary}99`}
            strokeWidth={1.5}
          />
        ))}
        {Number.isFinite(markerValue) && (
          <RadialLine
            fraction={getFraction(markerValue)}
            innerRadius={RADIUS - 11}
            outerRadius={RADIUS + 10}
            stroke={colors.primary}
            strokeWidth={3}
          />
        )}
        <SvgText {...labelProps} x={ARC_START.x} textAnchor="middle">
          {formatLabel(minimum)}
        </SvgText>
        <SvgText {...labelProps} x={ARC_END.x} textAnchor="middle">
          {formatLabel(maximum)}
        </SvgText>
      </Svg>
      <View className="absolute inset-x-0 bottom-0 items-center justify-center" style={{ top: size * 0.22 }}>
        {children}
      </View>
    </View>
  );
}

function RadialLine({ fraction, innerRadius, outerRadius, ...lineProps }) {
  const start = getArcPoint(fraction, innerRadius);
  const end = getArcPoint(fraction, outerRadius);
  return <Line x1={start.x} y1={start.y} x2={end.x} y2={end.y} strokeLinecap="round" {...lineProps} />;
}
