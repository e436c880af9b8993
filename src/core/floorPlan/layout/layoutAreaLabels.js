import { formatValue } from "../../format/formatValue.js";
import { isInsidePolygon } from "../../geometry/outline.js";
import { computeDistance } from "../../geometry/vector.js";
import { computeBounds, computeTotalArea, createPlanPoint } from "../planSpace.js";
import { computePointDistance, listOutlineSegments } from "../segment.js";
import { createLabel } from "./createLabel.js";

const TOTAL_FONT_SIZES_PT = [22, 17, 13, 11];
const ROOM_FONT_SIZES_PT = [13, 11];
const GRID_STEP_COUNT = 12;
const MAX_CANDIDATE_COUNT = 12;
// Among equally clear positions, as along a corridor, this weight selects the central one.
const CENTERING_WEIGHT = 0.3;
const PADDING_PT = 3;
const HORIZONTAL_DIRECTION = createPlanPoint(1, 0);

/** Returns the label of the floor area, or one label for each closed room of a plan that has several spaces. */
export function layoutAreaLabels(plan, obstacles, formatOptions) {
  const labels = [];
  for (const { outline, text, fontSizesPt } of listLabelledSpaces(plan, formatOptions)) {
    const centers = listCandidateCenters(outline);
    const label = fontSizesPt
      .flatMap((fontSizePt) =>
        centers.map((center) => createLabel({ text, fontSizePt, center, direction: HORIZONTAL_DIRECTION })),
      )
      .find(({ axis, radiusPt }) => obstacles.isShapeClear(axis, radiusPt + PADDING_PT));
    if (!label) continue;
    obstacles.addShape(label.axis, label.radiusPt);
    labels.push(label);
  }
  return labels;
}

function listLabelledSpaces({ outlines, roomOutlines, isClosed, floorAreaM2, pointsPerMeter }, formatOptions) {
  const formatArea = (areaM2) => formatValue({ value: areaM2, unit: "m²" }, formatOptions);
  const isSingleSpace = roomOutlines.length === (isClosed ? 1 : 0);
  if (isSingleSpace) {
    const text = isClosed ? formatArea(floorAreaM2) : `≈ ${formatArea(floorAreaM2)}`;
    return outlines.map((outline) => ({ outline, text, fontSizesPt: TOTAL_FONT_SIZES_PT }));
  }
  return roomOutlines.map((outline) => ({
    outline,
    text: formatArea(computeTotalArea([outline]) / pointsPerMeter ** 2),
    fontSizesPt: ROOM_FONT_SIZES_PT,
  }));
}

/** Returns grid points inside `outline`, the farthest from its edges first. */
function listCandidateCenters(outline) {
  const { minX, minY, width, height, center } = computeBounds(outline);
  const edges = listOutlineSegments(outline);
  const fractions = Array.from({ length: GRID_STEP_COUNT - 1 }, (_, index) => (index + 1) / GRID_STEP_COUNT);

  function scorePoint(point) {
    const clearancePt = Math.min(...edges.map((edge) => computePointDistance(point, edge)));
    return { point, score: clearancePt - CENTERING_WEIGHT * computeDistance(point, center) };
  }

  return fractions
    .flatMap((row) => fractions.map((column) => createPlanPoint(minX + column * width, minY + row * height)))
    .filter((point) => isInsidePolygon(point, outline))
    .map(scorePoint)
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ point }) => point);
}
