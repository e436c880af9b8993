import { listPathSegments } from "../geometry/polygon.js";
import { computeSum } from "../math/statistics.js";
import { computeLength, computePointDistance, findNearestFraction, sliceSegment } from "./segment.js";
import { listInnerSides } from "./wallSides.js";

/**
 * Returns {netWallAreaM2, baseboardLengthM} for a plan in plan space. A partition counts on both of its faces.
 * An outline may be up to `toleranceM` from its walls. Without any outline, each wall has one face.
 */
export function measureWallFaces({ walls, openings, outlines }, toleranceM) {
  function computeFaceLength(surface) {
    if (outlines.length === 0) return computeLength(surface);
    const parts = splitByFaceCount(surface, outlines, toleranceM);
    return computeSum(parts.map(({ lengthM, faceCount }) => lengthM * faceCount));
  }

  const measureFace = (surface) => ({ ...surface, lengthM: computeFaceLength(surface) });
  const wallFaces = walls.map(measureFace);
  const openingFaces = openings.map(measureFace);
  const doorwayFaces = openingFaces.filter(({ reachesFloor }) => reachesFloor);
  return {
    netWallAreaM2: Math.max(0, sumAreas(wallFaces) - sumAreas(openingFaces)),
    baseboardLengthM: Math.max(0, sumLengths(wallFaces) - sumLengths(doorwayFaces)),
  };
}

/** Returns the fraction of the length of `walls` that has no face inside `outlines`. */
export function computeOutsideFraction(walls, outlines, toleranceM) {
  const parts = walls.flatMap((wall) => splitByFaceCount(wall, outlines, toleranceM));
  return sumLengths(parts.filter(({ faceCount }) => faceCount === 0)) / sumLengths(parts);
}

/** One wall can be exterior along part of its length and a partition along the rest. It changes at an outline corner. */
function splitByFaceCount(surface, outlines, toleranceM) {
  const cornerFractions = outlines
    .flat()
    .filter((corner) => computePointDistance(corner, surface) <= toleranceM)
    .map((corner) => findNearestFraction(corner, surface));
  const fractions = [0, ...cornerFractions.sort((a, b) => a - b), 1];
  return listPathSegments(fractions).map(([startFraction, endFraction]) => {
    const part = sliceSegment(surface, startFraction, endFraction);
    return { lengthM: computeLength(part), faceCount: listInnerSides(part, outlines, toleranceM).length };
  });
}

function sumLengths(faces) {
  return computeSum(faces.map(({ lengthM }) => lengthM));
}

function sumAreas(faces) {
  return computeSum(faces.map(({ lengthM, heightM }) => lengthM * heightM));
}
