import { subtractVectors, translatePoint } from "../../geometry/vector.js";
import { clampValue } from "../../math/numbers.js";
import { orientPlan, rotatePlan } from "../orientPlan.js";
import { computeBounds, convertToPlanPoint, createPlanPoint, listPlanPoints, mapPlanPoints } from "../planSpace.js";
import { createObstacleMap } from "./createObstacleMap.js";
import { layoutAreaLabels } from "./layoutAreaLabels.js";
import { layoutDimensions } from "./layoutDimensions.js";
import { layoutOpenings } from "./layoutOpenings.js";
import { layoutWalls } from "./layoutWalls.js";

// Holds one row of dimension lines.
const MARGIN_PT = 36;
const MIN_PLAN_SIZE_M = 1;
const QUARTER_TURN_MIN_GAIN = 1.1;
// RoomPlan reports no wall thickness, so walls are drawn at a typical one.
const WALL_THICKNESS_M = 0.12;
const MIN_WALL_THICKNESS_PT = 3;
const MAX_WALL_THICKNESS_PT = 8;

/**
 * Returns the drawing of a floor plan with at least one wall, for a canvas `widthPt` wide and at most `maxHeightPt`
 * high. Positions are points from the bottom left, with y up, and angles are counterclockwise.
 */
export function layoutFloorPlan(floorPlan, { widthPt, maxHeightPt, formatOptions }) {
  const { plan, heightPt } = fitPlan(floorPlan, widthPt, maxHeightPt);
  const obstacles = createObstacleMap(widthPt, heightPt);
  [...plan.walls, ...plan.missingEdges].forEach((edge) => obstacles.addShape(edge, plan.wallThicknessPt / 2));

  // Each step adds its shapes to `obstacles`, and the later steps avoid them.
  const openings = layoutOpenings(plan, obstacles);
  const areaLabels = layoutAreaLabels(plan, obstacles, formatOptions);
  const dimensions = layoutDimensions(plan, obstacles, formatOptions);

  return {
    widthPt,
    heightPt,
    wallThicknessPt: plan.wallThicknessPt,
    floors: plan.outlines,
    missingEdges: plan.missingEdges,
    wallLines: layoutWalls(plan),
    ...openings,
    areaLabels,
    dimensions,
    hasUnlabelledWalls: dimensions.filter(({ isEstimate }) => !isEstimate).length < plan.walls.length,
  };
}

/** Squares the plan to its longest wall, turns it upright if it is larger that way, and scales it to points. */
function fitPlan(floorPlan, widthPt, maxHeightPt) {
  function measureFit(plan) {
    const bounds = computeBounds(listPlanPoints(plan));
    const pointsPerMeter = Math.min(
      (widthPt - 2 * MARGIN_PT) / Math.max(bounds.width, MIN_PLAN_SIZE_M),
      (maxHeightPt - 2 * MARGIN_PT) / Math.max(bounds.height, MIN_PLAN_SIZE_M),
    );
    return { plan, bounds, pointsPerMeter };
  }

  const levelFit = measureFit(orientPlan(mapPlanPoints(floorPlan, convertToPlanPoint)));
  const uprightFit = measureFit(rotatePlan(levelFit.plan, Math.PI / 2));
  const isUprightLarger = uprightFit.pointsPerMeter > QUARTER_TURN_MIN_GAIN * levelFit.pointsPerMeter;
  const { plan, bounds, pointsPerMeter } = isUprightLarger ? uprightFit : levelFit;

  const heightPt = Math.round(bounds.height * pointsPerMeter + 2 * MARGIN_PT);
  const center = createPlanPoint(widthPt / 2, heightPt / 2);
  const scaledPlan = mapPlanPoints(plan, (point) =>
    translatePoint(center, subtractVectors(point, bounds.center), pointsPerMeter),
  );
  const wallThicknessPt = clampValue(WALL_THICKNESS_M * pointsPerMeter, MIN_WALL_THICKNESS_PT, MAX_WALL_THICKNESS_PT);
  return { plan: { ...scaledPlan, center, pointsPerMeter, wallThicknessPt }, heightPt };
}
