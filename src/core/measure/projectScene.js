import { createCamera, projectPoint, projectPolygon, projectSegment } from "../geometry/projection.js";
import { clampValue } from "../math/numbers.js";

// A worklet captures the functions that it calls when it is defined, so in this file callees precede callers.

export const LABEL_HEIGHT_PT = 26;
const LABEL_CHARACTER_WIDTH_PT = 7.4;
const LABEL_PADDING_PT = 9;
const LABEL_GAP_PT = 12;
const MAX_UNCROWDED_LABEL_COUNT = 5;
const MIN_CROWDED_EDGE_LENGTH_PT = 56;
const MARKER_RADIUS_PT = 7;

export function getLabelWidth(text) {
  "worklet";
  return Math.round(text.length * LABEL_CHARACTER_WIDTH_PT + 2 * LABEL_PADDING_PT);
}

/** Path coordinates are integers in tenths of a point, which Hermes converts to text much faster than fractions. */
export const PATH_UNITS_PER_PT = 10;

export function formatPathPoint({ x, y }) {
  "worklet";
  return Math.round(x * PATH_UNITS_PER_PT) + " " + Math.round(y * PATH_UNITS_PER_PT);
}

export function createDotPath(center, radiusPt) {
  "worklet";
  const radius = radiusPt * PATH_UNITS_PER_PT;
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${formatPathPoint(center)}m${-radius} 0${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

/** Centers a label on its segment, or beside a segment whose ends it would cover. */
function positionLabel({ start, end }, width, viewWidth) {
  "worklet";
  const spanX = Math.abs(end.x - start.x);
  const spanY = Math.abs(end.y - start.y);
  let x = (start.x + end.x) / 2;
  let y = (start.y + end.y) / 2;
  if (spanX < width + 2 * LABEL_GAP_PT && spanY < LABEL_HEIGHT_PT + 2 * LABEL_GAP_PT) {
    if (spanX >= spanY) y -= (spanY + LABEL_HEIGHT_PT) / 2 + LABEL_GAP_PT;
    else x += (spanX + width) / 2 + LABEL_GAP_PT;
  }
  return { x: clampValue(x - width / 2, 0, viewWidth - width), y: y - LABEL_HEIGHT_PT / 2, width };
}

function isLabelOverlapping(frame, otherFrames) {
  "worklet";
  for (let index = otherFrames.length - 1; index >= 0; index--) {
    const other = otherFrames[index];
    const isOverlappingX = frame.x < other.x + other.width && other.x < frame.x + frame.width;
    if (isOverlappingX && Math.abs(frame.y - other.y) < LABEL_HEIGHT_PT) return true;
  }
  return false;
}

/** Returns the top-left position of each label, or null for one that is out of view or has no free space. */
function layoutLabels(labels, segments, viewWidth) {
  "worklet";
  const isCrowded = labels.length > MAX_UNCROWDED_LABEL_COUNT;
  const visibleFrames = [];
  return labels.map(({ edgeIndex, text }) => {
    const segment = segments[edgeIndex];
    if (!segment) return null;
    const lengthPt = Math.hypot(segment.end.x - segment.start.x, segment.end.y - segment.start.y);
    if (isCrowded && lengthPt < MIN_CROWDED_EDGE_LENGTH_PT) return null;

    const frame = positionLabel(segment, getLabelWidth(text), viewWidth);
    // A label that moved further than its own height would seem to belong to another edge.
    const minY = frame.y - LABEL_HEIGHT_PT;
    while (isLabelOverlapping(frame, visibleFrames)) {
      if (isCrowded || frame.y <= minY) return null;
      frame.y -= LABEL_HEIGHT_PT / 2;
    }
    visibleFrames.push(frame);
    return frame;
  });
}

/**
 * Returns {paths, labelPositions} for `scene` seen from `pose`. `paths` has the SVG path of each non-empty layer:
 * "faces", and "<color>Edges" and "<color>Markers" for each color.
 */
export function projectScene(scene, pose) {
  "worklet";
  const paths = {};
  if (!pose) return { paths, labelPositions: [] };
  const camera = createCamera(pose);
  const appendPath = (layerName, path) => {
    paths[layerName] = (paths[layerName] ?? "") + path;
  };

  const segments = scene.edges.map(({ start, end }) => projectSegment(start, end, camera));
  scene.edges.forEach(({ color }, index) => {
    const segment = segments[index];
    if (segment) appendPath(color + "Edges", `M${formatPathPoint(segment.start)}L${formatPathPoint(segment.end)}`);
  });
  scene.markers.forEach(({ point, color }) => {
    const center = projectPoint(point, camera);
    if (center) appendPath(color + "Markers", createDotPath(center, MARKER_RADIUS_PT));
  });
  scene.faces.forEach((face) => {
    const vertices = projectPolygon(face, camera);
    if (vertices.length > 0) appendPath("faces", `M${vertices.map(formatPathPoint).join("L")}Z`);
  });
  return { paths, labelPositions: layoutLabels(scene.labels, segments, 2 * pose.principalPoint.x) };
}
