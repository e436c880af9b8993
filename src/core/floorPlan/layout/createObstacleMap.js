import { computeSegmentDistance } from "../segment.js";

/** Tracks the occupied parts of a canvas. Every shape is a capsule: the points within `radiusPt` of a segment. */
export function createObstacleMap(widthPt, heightPt) {
  const capsules = [];
  const isOnCanvas = ({ x, y }) => x >= 0 && x <= widthPt && y >= 0 && y <= heightPt;

  return {
    isOnCanvas,

    addShape(segment, radiusPt) {
      capsules.push(createCapsule(segment, radiusPt));
    },

    /** Returns whether the shape is inside the canvas and touches no added shape. */
    isShapeClear(segment, radiusPt) {
      const capsule = createCapsule(segment, radiusPt);
      const isInside =
        isOnCanvas({ x: capsule.minX, y: capsule.minY }) && isOnCanvas({ x: capsule.maxX, y: capsule.maxY });
      return isInside && !capsules.some((other) => doCapsulesOverlap(capsule, other));
    },
  };
}

function createCapsule({ start, end }, radiusPt) {
  return {
    start,
    end,
    radiusPt,
    minX: Math.min(start.x, end.x) - radiusPt,
    minY: Math.min(start.y, end.y) - radiusPt,
    maxX: Math.max(start.x, end.x) + radiusPt,
    maxY: Math.max(start.y, end.y) + radiusPt,
  };
}

function doCapsulesOverlap(a, b) {
  const doBoundsOverlap = a.minX < b.maxX && b.minX < a.maxX && a.minY < b.maxY && b.minY < a.maxY;
  return doBoundsOverlap && computeSegmentDistance(a, b) < a.radiusPt + b.radiusPt;
}
