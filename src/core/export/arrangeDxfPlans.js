import { orientPlan } from "../floorPlan/orientPlan.js";
import {
  computeBounds,
  convertToPlanPoint,
  createPlanPoint,
  listPlanPoints,
  mapPlanPoints,
} from "../floorPlan/planSpace.js";
import { fitPlane } from "../geometry/plane.js";
import { flattenPolygon } from "../geometry/polygon.js";
import { computeDotProduct } from "../geometry/vector.js";

const PLAN_SPACING_M = 2;
// Reserves room for a name that is wider than its plan.
const NAME_CHARACTER_WIDTH_M = 0.15;
const MIN_FLOOR_NORMAL_Y = 0.9;

/** Returns {record, plan, bounds} for each record: its geometry in plan space, in one row along +x from the origin. */
export function arrangeDxfPlans(records) {
  const arrangedPlans = [];
  let columnStartM = 0;
  for (const record of records) {
    const sourcePlan = record.roomPlan ? flattenRoomPlan(record.roomPlan) : flattenArea(record.points);
    const { minX, minY, width } = computeBounds(listPlanPoints(sourcePlan));
    const columnWidthM = Math.max(width, record.name.length * NAME_CHARACTER_WIDTH_M - PLAN_SPACING_M / 2);
    const startM = columnStartM + (columnWidthM - width) / 2;
    const plan = mapPlanPoints(sourcePlan, ({ x, y }) => createPlanPoint(x - minX + startM, y - minY));
    arrangedPlans.push({ record, plan, bounds: computeBounds(listPlanPoints(plan)) });
    columnStartM += columnWidthM + PLAN_SPACING_M;
  }
  return arrangedPlans;
}

function flattenRoomPlan(roomPlan) {
  return orientPlan(mapPlanPoints(roomPlan, convertToPlanPoint));
}

/** A floor is seen from above. A wall stays upright and is seen from the world origin, where the phone started. */
function flattenArea(points) {
  const outline = flattenPolygon(points).map(({ x, y }) => createPlanPoint(x, y));
  const plan = { walls: [], openings: [], missingEdges: [], outlines: [outline], roomOutlines: [] };
  const { origin, normal } = fitPlane(points);
  if (normal.y > MIN_FLOOR_NORMAL_Y) return orientPlan(plan);

  const isSeenFromBehind = computeDotProduct(normal, origin) > 0;
  return isSeenFromBehind ? mapPlanPoints(plan, ({ x, y }) => createPlanPoint(-x, y)) : plan;
}
