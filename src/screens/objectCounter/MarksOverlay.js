import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Text as SvgText } from "react-native-svg";
import { ACCENTS, BASELINE_OFFSET_EM, FONT_FAMILIES } from "../../theme/tokens";

const DETECTED_COLORS = ACCENTS.camera;
const ADDED_COLORS = ACCENTS.measurement;

/** Draws the outline and the number of each of `marks` over `photo`. Marks added by hand have their own color. */
export const MarksOverlay = memo(function MarksOverlay({ photo, marks, badgeRadiusPx }) {
  const outlinePath = marks.map(({ object }) => (object ? createOutlinePath(object.outline, photo) : "")).join("");
  const strokeWidth = badgeRadiusPx * 0.2;

  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${photo.width} ${photo.height}`}>
        <Path d={outlinePath} fill="none" stroke="#FFFFFFB3" strokeWidth={strokeWidth * 1.7} strokeLinejoin="round" />
        <Path
          d={outlinePath}
          fill="none"
          stroke={DETECTED_COLORS.line}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
        />
        {marks.map(({ object, position }, index) => (
          <NumberBadge
            key={index}
            number={index + 1}
            x={position.x * photo.width}
            y={position.y * photo.height}
            radius={badgeRadiusPx}
            color={object ? DETECTED_COLORS.fill : ADDED_COLORS.fill}
          />
        ))}
      </Svg>
    </View>
  );
});

const NumberBadge = memo(function NumberBadge({ number, x, y, radius, color }) {
  const fontSize = radius * Math.min(1.05, 2.5 / String(number).length);
  return (
    <>
      <Circle cx={x} cy={y} r={radius} fill={color} stroke="#FFFFFF" strokeWidth={radius * 0.12} />
      <SvgText
        x={x}
        y={y + fontSize * BASELINE_OFFSET_EM}
        fill="#FFFFFF"
        fontFamily={FONT_FAMILIES.bold}
        fontSize={fontSize}
        textAnchor="middle"
      >
        {number}
      </SvgText>
    </>
  );
});

function createOutlinePath(outline, { width, height }) {
  return `M${outline.map(({ x, y }) => `${Math.round(x * width)} ${Math.round(y * height)}`).join("L")}Z`;
}
