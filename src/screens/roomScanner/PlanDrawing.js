import Svg, { G, Path, Text as SvgText } from "react-native-svg";
import { computeDistance } from "../../core/geometry/vector";
import { BASELINE_OFFSET_EM, FONT_FAMILIES } from "../../theme/tokens";

const SYMBOL_LINE_WIDTH_PT = 1.2;

/** Draws a `layout` from layoutFloorPlan in the colors of `theme`. */
export function PlanDrawing({ layout, theme: { colors, accent } }) {
  const { widthPt, heightPt, wallThicknessPt } = layout;
  const windowPath = formatSegments(layout.windows);

  return (
    <Svg width={widthPt} height={heightPt}>
      {/* The layout's y axis points up, and SVG's points down. */}
      <G transform={`translate(0 ${heightPt}) scale(1 -1)`} fill="none" strokeWidth={SYMBOL_LINE_WIDTH_PT}>
        <Path d={formatPolylines(layout.floors)} fill={accent.tint} />
        <Path
          d={formatSegments(layout.dimensions.flatMap(({ lines }) => lines))}
          stroke={colors.secondary}
          strokeWidth={0.8}
        />
        <Path d={formatSegments(layout.missingEdges)} stroke={colors.warning} strokeWidth={2} strokeDasharray="6 5" />
        <Path d={formatSegments(layout.passages)} stroke={accent.line} strokeDasharray="2 3" />
        <Path d={layout.doorSwings.map(formatDoorSwing).join("")} stroke={accent.line} />
        <Path d={formatSegments(layout.slidingPanels)} stroke={accent.line} strokeWidth={0.4 * wallThicknessPt} />
        <Path d={formatPolylines(layout.wallLines)} stroke={colors.primary} strokeWidth={wallThicknessPt} />
        <Path d={windowPath} stroke={accent.line} strokeWidth={wallThicknessPt} />
        <Path d={windowPath} stroke={colors.surface} strokeWidth={wallThicknessPt - 2} />
        <Path d={windowPath} stroke={accent.line} strokeWidth={0.6} />
      </G>
      {layout.dimensions.map(({ label, isEstimate }, index) => (
        <PlanLabel
          key={index}
          label={label}
          canvasHeightPt={heightPt}
          fill={isEstimate ? colors.warning : colors.muted}
          fontFamily={FONT_FAMILIES.semibold}
        />
      ))}
      {layout.areaLabels.map((label, index) => (
        <PlanLabel
          key={index}
          label={label}
          canvasHeightPt={heightPt}
          fill={colors.primary}
          fontFamily={FONT_FAMILIES.bold}
        />
      ))}
    </Svg>
  );
}

function PlanLabel({ label: { text, center, angleDeg, fontSizePt }, canvasHeightPt, ...textProps }) {
  return (
    <G transform={`translate(${center.x} ${canvasHeightPt - center.y}) rotate(${(-angleDeg).toFixed(2)})`}>
      <SvgText y={BASELINE_OFFSET_EM * fontSizePt} fontSize={fontSizePt} textAnchor="middle" {...textProps}>
        {text}
      </SvgText>
    </G>
  );
}

function formatPoint({ x, y }) {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function formatPolylines(polylines) {
  return polylines.map((points) => `M${points.map(formatPoint).join("L")}`).join("");
}

function formatSegments(segments) {
  return formatPolylines(segments.map(({ start, end }) => [start, end]));
}

function formatDoorSwing({ hinge, closedTip, openTip, isCounterclockwise }) {
  const radiusPt = computeDistance(hinge, closedTip).toFixed(2);
  const arc = `A${radiusPt} ${radiusPt} 0 0 ${isCounterclockwise ? 1 : 0} ${formatPoint(openTip)}`;
  return `M${formatPoint(closedTip)}${arc}L${formatPoint(hinge)}`;
}
