import { computeDistance, interpolatePoints } from "../../geometry/vector.js";
import { computeLength, computeMidpoint, findNearestSegment, offsetSegment, sliceSegment } from "../segment.js";
import { findOuterSide } from "../wallSides.js";

const MAX_SINGLE_DOOR_WIDTH_M = 1.15;
const MAX_DOUBLE_DOOR_WIDTH_M = 1.7;
const SLIDING_PANEL_FRACTION = 0.55;
// The disc that tests a swing for obstacles, as a fraction of the leaf's length. It clears the walls at the hinge.
const SWING_PROBE_RADIUS_FRACTION = 0.3;

/**
 * Returns {windows, passages, doorSwings, slidingPanels}. A swing is {hinge, closedTip, openTip, isCounterclockwise};
 * the others are segments. RoomPlan reports only where a door is, so its symbol follows from its width.
 */
export function layoutOpenings(plan, obstacles) {
  const listOpenings = (kind) => plan.openings.filter((opening) => opening.kind === kind);
  const doorSwings = [];
  const slidingPanels = [];
  for (const door of listOpenings("door")) {
    const swings = listSwingOptions(door, plan).find((option) => option.every((swing) => isClear(swing, obstacles)));
    if (swings) {
      swings.forEach((swing) => addSwing(swing, obstacles));
      doorSwings.push(...swings);
    } else {
      slidingPanels.push(...createSlidingPanels(door, plan.wallThicknessPt));
    }
  }
  return { windows: listOpenings("window"), passages: listOpenings("opening"), doorSwings, slidingPanels };
}

/** Returns the ways in which `door` could open, best first: into the room, and hinged toward the nearer corner. */
function listSwingOptions(door, plan) {
  const widthM = computeLength(door) / plan.pointsPerMeter;
  if (widthM > MAX_DOUBLE_DOOR_WIDTH_M) return [];

  const outerSide = findOuterSide(door, plan, plan.wallThicknessPt);
  const sides = [-outerSide, outerSide];
  const { start, end } = door;
  if (widthM > MAX_SINGLE_DOOR_WIDTH_M) {
    const midpoint = computeMidpoint(door);
    return sides.map((side) => [createSwing(start, midpoint, side), createSwing(end, midpoint, -side)]);
  }

  const wallMidpoint = computeMidpoint(findNearestSegment(computeMidpoint(door), plan.walls));
  const isStartNearerCorner = computeDistance(start, wallMidpoint) >= computeDistance(end, wallMidpoint);
  return sides.map((side) => [isStartNearerCorner ? createSwing(start, end, side) : createSwing(end, start, -side)]);
}

function createSwing(hinge, closedTip, side) {
  const openTip = offsetSegment({ start: hinge, end: closedTip }, side * computeDistance(hinge, closedTip)).start;
  return { hinge, closedTip, openTip, isCounterclockwise: side > 0 };
}

function isClear({ hinge, closedTip, openTip }, obstacles) {
  const center = interpolatePoints(closedTip, openTip, 0.5);
  const radiusPt = SWING_PROBE_RADIUS_FRACTION * computeDistance(hinge, closedTip);
  return obstacles.isOnCanvas(openTip) && obstacles.isShapeClear({ start: center, end: center }, radiusPt);
}

/** Adds the open leaf, the bisector of the quarter circle, and the arc as two chords. */
function addSwing({ hinge, closedTip, openTip }, obstacles) {
  const arcMidpoint = interpolatePoints(hinge, interpolatePoints(closedTip, openTip, 0.5), Math.SQRT2);
  obstacles.addShape({ start: hinge, end: openTip }, 1);
  [hinge, closedTip, openTip].forEach((start) => obstacles.addShape({ start, end: arcMidpoint }, 2));
}

function createSlidingPanels(door, wallThicknessPt) {
  return [
    offsetSegment(sliceSegment(door, 0, SLIDING_PANEL_FRACTION), wallThicknessPt / 4),
    offsetSegment(sliceSegment(door, 1 - SLIDING_PANEL_FRACTION, 1), -wallThicknessPt / 4),
  ];
}
