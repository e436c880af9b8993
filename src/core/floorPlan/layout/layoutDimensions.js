import { formatLength } from "../../format/formatLength.js";
import { createPlanPoint } from "../planSpace.js";
import {
  computeDirection,
  computeLength,
  computeMidpoint,
  computeSegmentDistance,
  createCenteredSegment,
  offsetSegment,
  resizeSegment,
  sliceSegment,
} from "../segment.js";
import { findOuterSide, listInnerSides } from "../wallSides.js";
import { createLabel } from "./createLabel.js";

const FONT_SIZE_PT = 11;
// Distances from the face of the wall.
const LINE_OFFSET_PT = 17;
const LABEL_OFFSET_PT = 9;
const MIN_LINE_ARM_LENGTH_PT = 6;
const LABEL_GAP_PT = 4;
const LINE_RADIUS_PT = 1.5;
// A line's capsule stops short of its ends, so that it can end on a wall or share a tick with the next line.
const LINE_END_INSET_PT = 6;
const TICK_HALF_SIZE_PT = 3;
// A label much longer than its wall would seem to belong to the next one.
const MIN_WALL_TO_LABEL_RATIO = 0.5;
const LABEL_SPANS = [
  [0, 1],
  [0.3, 1],
  [0, 0.7],
  [0.55, 1],
  [0, 0.45],
];

/**
 * Returns {label, lines, isEstimate} for each wall and missing edge whose length fits on the canvas. Longer edges are
 * placed first. An outer edge gets a dimension line where one is clear, and any other edge just a label beside it.
 */
export function layoutDimensions(plan, obstacles, formatOptions) {
  const edges = [...sortLongestFirst(plan.walls), ...sortLongestFirst(plan.missingEdges)];
  const dimensions = [];
  for (const edge of edges) {
    const isEstimate = plan.missingEdges.includes(edge);
    const lengthText = formatLength(computeLength(edge) / plan.pointsPerMeter, formatOptions);
    const text = isEstimate ? `≈ ${lengthText}` : lengthText;
    const dimension = listCandidates(edge, text, plan).find((candidate) => isClear(candidate, obstacles, dimensions));
    if (!dimension) continue;
    dimension.shapes.forEach(({ axis, radiusPt }) => obstacles.addShape(axis, radiusPt));
    dimension.ticks.forEach((tick) => obstacles.addShape(tick, 0));
    dimensions.push({ label: dimension.label, lines: [...dimension.lines, ...dimension.ticks], isEstimate });
  }
  return dimensions;
}

/** A tick may touch a wall or another line, but no label. */
function isClear({ shapes, ticks }, obstacles, placedDimensions) {
  const touchesLabel = (tick) =>
    placedDimensions.some(({ label }) => computeSegmentDistance(tick, label.axis) < label.radiusPt);
  return shapes.every(({ axis, radiusPt }) => obstacles.isShapeClear(axis, radiusPt)) && !ticks.some(touchesLabel);
}

function sortLongestFirst(edges) {
  return [...edges].sort((a, b) => computeLength(b) - computeLength(a));
}

/** Returns the possible dimensions of `edge`, best first. */
function listCandidates(edge, text, plan) {
  const { outlines, wallThicknessPt } = plan;
  const lengthPt = computeLength(edge);
  const textWidthPt = createEdgeLabel(edge, text).widthPt;
  if (lengthPt < MIN_WALL_TO_LABEL_RATIO * textWidthPt) return [];

  const outerSide = findOuterSide(edge, plan, wallThicknessPt);
  const offsetEdge = (side, offsetPt) => offsetSegment(edge, side * (wallThicknessPt / 2 + offsetPt));
  const labelCandidates = LABEL_SPANS.flatMap((span) =>
    [outerSide, -outerSide].map((side) =>
      createLabelDimension(sliceSegment(offsetEdge(side, LABEL_OFFSET_PT), ...span), text),
    ),
  );

  const isPartition = listInnerSides(edge, outlines, wallThicknessPt).length === 2;
  const isLongEnoughForLine = lengthPt >= textWidthPt + 2 * (LABEL_GAP_PT + MIN_LINE_ARM_LENGTH_PT);
  if (isPartition || !isLongEnoughForLine) return labelCandidates;
  return [createLineDimension(offsetEdge(outerSide, LINE_OFFSET_PT), text), ...labelCandidates];
}

function createEdgeLabel(edge, text) {
  return createLabel({
    text,
    fontSizePt: FONT_SIZE_PT,
    center: computeMidpoint(edge),
    direction: computeDirection(edge),
  });
}

function createLabelDimension(line, text) {
  const label = createEdgeLabel(line, text);
  return { label, lines: [], ticks: [], shapes: [label] };
}

/** A line that is broken around its label, with an oblique tick at each end. */
function createLineDimension(line, text) {
  const label = createEdgeLabel(line, text);
  const gap = resizeSegment(line, label.widthPt + 2 * LABEL_GAP_PT);
  const { x, y } = computeDirection(line);
  const diagonal = createPlanPoint(x - y, x + y);
  const ticks = [line.start, line.end].map((point) => createCenteredSegment(point, diagonal, TICK_HALF_SIZE_PT));
  const axis = resizeSegment(line, computeLength(line) - 2 * LINE_END_INSET_PT);
  return {
    label,
    lines: [
      { start: line.start, end: gap.start },
      { start: gap.end, end: line.end },
    ],
    ticks,
    shapes: [label, { axis, radiusPt: LINE_RADIUS_PT }],
  };
}
