import { computePerimeter } from "../geometry/polygon.js";
import { computeMedian, computeSum, computeWeightedMedian } from "../math/statistics.js";
import { findEnclosures } from "./findEnclosures.js";
import { JOIN_DISTANCE_M } from "./joinWalls.js";
import { MAX_WALL_DISTANCE_M, measureWallCoverage } from "./measureWallCoverage.js";
import { computeOutsideFraction, measureWallFaces } from "./measureWallFaces.js";
import { computeTotalArea, convertToFloorPoint, convertToPlanPoint, mapSegmentPoints } from "./planSpace.js";
import { computeLength } from "./segment.js";

const MIN_COVERED_FRACTION = 0.7;
const MIN_ENCLOSED_FLOOR_FRACTION = 0.98;
const MAX_OUTSIDE_WALL_FRACTION = 0.02;
const BOUNDING_RECTANGLE_CORNER_COUNT = 4;
const MAX_DOORWAY_SILL_HEIGHT_M = 0.1;

/**
 * Measures a RoomScan. Returns the fields of roomPlanSchema, and the `areaSource` of the area and the perimeter:
 * - "walls": the walls are closed, and the outline runs along the outer ones.
 * - "floorOutline": the walls are open, and RoomPlan's floor outline completes them. The figures are estimates.
 * - "closedRooms": too little of that outline has a wall, so only the rooms that are closed count.
 * - "none": as "closedRooms", but no room is closed.
 */
export function buildFloorPlan(scan) {
  const floorLevelM = scan.walls.length > 0 ? computeMedian(scan.walls.map(({ start }) => start.y)) : 0;
  const walls = mapSegmentPoints(scan.walls, convertToPlanPoint);
  const openings = mapSegmentPoints(markDoorways(scan.openings, floorLevelM), convertToPlanPoint);
  const enclosures = findEnclosures(walls);
  const floorOutline = scan.floorOutline.map(convertToPlanPoint);
  const { areaSource, outlines, missingEdges = [] } = selectOutlines(walls, enclosures.outlines, floorOutline);
  const toleranceM = areaSource === "floorOutline" ? MAX_WALL_DISTANCE_M : JOIN_DISTANCE_M;
  const convertToWorld = (point) => convertToFloorPoint(point, floorLevelM);

  return {
    walls: scan.walls,
    openings: scan.openings,
    outlines: outlines.map((outline) => outline.map(convertToWorld)),
    roomOutlines: enclosures.roomOutlines.map((outline) => outline.map(convertToWorld)),
    missingEdges: mapSegmentPoints(missingEdges, convertToWorld),
    areaSource,
    isClosed: areaSource === "walls",
    floorAreaM2: computeTotalArea(outlines),
    perimeterM: computeSum(outlines.map(computePerimeter)),
    ceilingHeightM: computeWeightedMedian(walls, ({ heightM }) => heightM, computeLength),
    ...measureWallFaces({ walls, openings, outlines }, toleranceM),
  };
}

function markDoorways(openings, floorLevelM) {
  return openings.map((opening) => ({
    ...opening,
    reachesFloor: opening.kind === "door" || opening.start.y - floorLevelM <= MAX_DOORWAY_SILL_HEIGHT_M,
  }));
}

function selectOutlines(walls, enclosedOutlines, floorOutline) {
  if (isFullyEnclosed(walls, enclosedOutlines, floorOutline)) {
    return { areaSource: "walls", outlines: enclosedOutlines };
  }

  if (floorOutline.length > 0) {
    const { coveredFraction, missingEdges } = measureWallCoverage(floorOutline, walls);
    if (coveredFraction >= MIN_COVERED_FRACTION) {
      return { areaSource: "floorOutline", outlines: [floorOutline], missingEdges };
    }
  }
  return { areaSource: enclosedOutlines.length > 0 ? "closedRooms" : "none", outlines: enclosedOutlines };
}

/** A closed loop of walls can be just a closet in an open room, so it must also account for the rest of the scan. */
function isFullyEnclosed(walls, enclosedOutlines, floorOutline) {
  if (enclosedOutlines.length === 0) return false;

  const minEnclosedAreaM2 = MIN_ENCLOSED_FLOOR_FRACTION * computeTotalArea([floorOutline]);
  if (floorOutline.length > 0 && computeTotalArea(enclosedOutlines) >= minEnclosedAreaM2) return true;
  if (floorOutline.length > BOUNDING_RECTANGLE_CORNER_COUNT) return false;
  // The floor outline is missing or may be a bounding rectangle, so only the walls can show an open part.
  return computeOutsideFraction(walls, enclosedOutlines, JOIN_DISTANCE_M) <= MAX_OUTSIDE_WALL_FRACTION;
}
