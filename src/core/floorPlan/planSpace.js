import { computeSignedArea } from "../geometry/polygon.js";
import { computeSum } from "../math/statistics.js";

/** @typedef {{x: number, y: number, z: 0}} PlanPoint A 2D point. Its zero z lets geometry/vector.js operate on it. */

export function createPlanPoint(x, y) {
  return { x, y, z: 0 };
}

/** Returns a world Point3 as seen from above, with y up the page. */
export function convertToPlanPoint({ x, z }) {
  return createPlanPoint(x, -z);
}

/** Returns the world Point3 of a PlanPoint on a floor at the height `floorLevelM`. */
export function convertToFloorPoint({ x, y }, floorLevelM) {
  return { x, y: floorLevelM, z: -y };
}

export function mapSegmentPoints(segments, convertPoint) {
  return segments.map((segment) => ({
    ...segment,
    start: convertPoint(segment.start),
    end: convertPoint(segment.end),
  }));
}

/** Returns `plan` with `convertPoint` applied to all of its geometry. */
export function mapPlanPoints(plan, convertPoint) {
  return {
    ...plan,
    walls: mapSegmentPoints(plan.walls, convertPoint),
    openings: mapSegmentPoints(plan.openings, convertPoint),
    missingEdges: mapSegmentPoints(plan.missingEdges, convertPoint),
    outlines: plan.outlines.map((outline) => outline.map(convertPoint)),
    roomOutlines: plan.roomOutlines.map((outline) => outline.map(convertPoint)),
  };
}

export function listPlanPoints({ walls, outlines }) {
  return [...walls.flatMap(({ start, end }) => [start, end]), ...outlines.flat()];
}

export function computeBounds(points) {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const minX = Math.min(...xValues);
  const minY = Math.min(...yValues);
  const width = Math.max(...xValues) - minX;
  const height = Math.max(...yValues) - minY;
  return { minX, minY, width, height, center: createPlanPoint(minX + width / 2, minY + height / 2) };
}

export function computeTotalArea(outlines) {
  return computeSum(outlines.map((outline) => Math.abs(computeSignedArea(outline))));
}
