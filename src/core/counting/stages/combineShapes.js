import { selectCircles } from "../circles/selectCircles.js";
import { averagePixels } from "../raster/pixels.js";
import { createCoverageLookup, findTypicalValue, isWithinRatio, sumEvidence } from "../shapes/shape.js";
import { MIN_SURFACE_FRACTION } from "./estimateBackground.js";

// Two shapes are distinct objects up to the first coverage, and the same object from the second.
const MAX_DISTINCT_COVERAGE = 0.28;
const MIN_DUPLICATE_COVERAGE = 0.67;
const MIN_FOREGROUND_COVERAGE = 0.6;

// Ratios to the typical circle of a photo of round objects.
const MIN_RADIUS_RATIO = 0.45;
const MAX_PARTIAL_RADIUS_RATIO = 1.35;
const MIN_PARTIAL_STRENGTH_RATIO = 0.3;
const MIN_REGION_AREA_RATIO = 0.35;
const MIN_REGION_WIDTH_RATIO = 0.4;

const COMPACT_SOLIDITY = 0.85;
const COMPACT_SUPPORT = 0.7;
const CONVEX_SOLIDITY = 0.95;
const CONVEX_SUPPORT = 0.8;

function isCompact({ solidity, edgeSupport, frameFraction }) {
  return solidity > COMPACT_SOLIDITY && edgeSupport > COMPACT_SUPPORT && frameFraction === 0;
}

function isConvex({ solidity, edgeSupport }) {
  return solidity > CONVEX_SOLIDITY && edgeSupport > CONVEX_SUPPORT;
}

function isForeground({ pixels }, mask) {
  return averagePixels(mask, pixels) >= MIN_FOREGROUND_COVERAGE;
}

/** Returns the `shapes` of which `coveringShapes` cover less than `maxCoverage`. */
function removeCovered(shapes, coveringShapes, maxCoverage, size) {
  if (shapes.length === 0) return shapes;
  const getCoverage = createCoverageLookup(coveringShapes, size);
  return shapes.filter((shape) => getCoverage(shape) < maxCoverage);
}

/** A circle counts only where it explains a whole region, which rules out screw heads, studs and the pips of dice. */
function preferRegions({ regions, circles, mask, size }) {
  const keptRegions = removeCovered(regions, circles, MIN_DUPLICATE_COVERAGE, size);
  const keptCircles = removeCovered(circles, keptRegions, MAX_DISTINCT_COVERAGE, size);
  return [...keptRegions, ...keptCircles.filter((circle) => isForeground(circle, mask))];
}

/** Partly hidden circles of the typical size count too, and a region must be compact and of comparable size. */
function preferCircles({ regions, circles, mask, size }, candidates, referenceCircles) {
  const radiusPx = findTypicalValue(referenceCircles, "majorRadiusPx");
  const edgeStrength = findTypicalValue(referenceCircles, "edgeStrength");
  const largeCircles = circles.filter((circle) => circle.majorRadiusPx > MIN_RADIUS_RATIO * radiusPx);
  const compactRegions = regions
    .filter(isCompact)
    .filter((region) => region.area > MIN_REGION_AREA_RATIO * Math.PI * radiusPx ** 2)
    .filter((region) => region.minorRadiusPx > MIN_REGION_WIDTH_RATIO * radiusPx);

  // A capsule among round tablets is one convex region, not a circle at each end.
  const oblongRegions = removeCovered(compactRegions.filter(isConvex), largeCircles, MIN_DUPLICATE_COVERAGE, size);
  const getOblongCoverage = createCoverageLookup(oblongRegions, size);
  const isDistinct = (circle) => getOblongCoverage(circle) < MAX_DISTINCT_COVERAGE;

  const partialCandidates = candidates
    .filter((circle) => isWithinRatio(circle.majorRadiusPx, radiusPx, MAX_PARTIAL_RADIUS_RATIO))
    .filter((circle) => circle.edgeStrength > MIN_PARTIAL_STRENGTH_RATIO * edgeStrength);
  const isAcceptable = (circle) => isDistinct(circle) && isForeground(circle, mask);
  const keptCircles = selectCircles(partialCandidates, largeCircles.filter(isDistinct), size, isAcceptable);
  return [...keptCircles, ...removeCovered(compactRegions, keptCircles, MAX_DISTINCT_COVERAGE, size)];
}

/**
 * Returns one Shape per object from the two detectors. Circles withstand patterned surfaces and tight packing, and
 * regions fit any outline, so the detector with more evidence in this photo takes precedence.
 */
export function combineShapes(regions, circleCandidates, mask, size, { minCircleSupport }) {
  const isPlate = (circle) => circle.area > MIN_SURFACE_FRACTION * mask.length && !isForeground(circle, mask);
  const completeCandidates = circleCandidates.filter(({ edgeSupport }) => edgeSupport >= minCircleSupport);
  const circles = selectCircles(completeCandidates, [], size, (circle) => !isPlate(circle));

  const otherRegions = removeCovered(regions, circles, MAX_DISTINCT_COVERAGE, size);
  const standaloneCircles = removeCovered(circles, otherRegions, MAX_DISTINCT_COVERAGE, size);
  const scene = { regions, circles, mask, size };
  if (sumEvidence(standaloneCircles) <= sumEvidence(otherRegions)) return preferRegions(scene);
  return preferCircles(scene, circleCandidates, standaloneCircles);
}
