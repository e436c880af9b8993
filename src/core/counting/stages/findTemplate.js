import { computeMedian } from "../../math/statistics.js";
import { averagePixels } from "../raster/pixels.js";
import { isWithinRatio, sumEvidence } from "../shapes/shape.js";

const MAX_SIZE_RATIO = 1.22;
const MAX_COLOR_DISTANCE = 25;
const LUMA_WEIGHT = 0.5;
const MIN_MATCH_COUNT = 5;
const MIN_EVIDENCE_FRACTION = 0.45;
// Many equal shapes are no coincidence, even if clusters hold most of the evidence.
const LARGE_GROUP_COUNT = 15;
const MIN_LARGE_GROUP_FRACTION = 0.22;
const MAX_TRIAL_COUNT = 40;

function haveSameSize(first, second) {
  return (
    isWithinRatio(first.majorRadiusPx, second.majorRadiusPx, MAX_SIZE_RATIO) &&
    isWithinRatio(first.minorRadiusPx, second.minorRadiusPx, MAX_SIZE_RATIO)
  );
}

/** Returns the group of equally sized shapes with the most evidence, trying an even sample of `shapes` as its center. */
function findDominantGroup(shapes) {
  const stride = Math.ceil(shapes.length / MAX_TRIAL_COUNT);
  let best = { members: [], evidence: 0 };
  for (let index = 0; index < shapes.length; index += stride) {
    const members = shapes.filter((shape) => haveSameSize(shape, shapes[index]));
    const evidence = sumEvidence(members);
    if (evidence > best.evidence) best = { members, evidence };
  }
  return best;
}

function measureColor({ pixels }, { luma, redChroma, blueChroma }) {
  return {
    luma: averagePixels(luma, pixels),
    red: averagePixels(redChroma, pixels),
    blue: averagePixels(blueChroma, pixels),
  };
}

function computeColorDistance(first, second) {
  return Math.hypot(LUMA_WEIGHT * (first.luma - second.luma), first.red - second.red, first.blue - second.blue);
}

/**
 * Returns a description of the object that the photo repeats, as `{area, majorRadiusPx, minorRadiusPx, evidence,
 * matchesSize(shape), matchesColor(shape)}`, or null for an assortment.
 */
export function findTemplate(shapes, image) {
  const { members, evidence } = findDominantGroup(shapes);
  const minFraction = members.length >= LARGE_GROUP_COUNT ? MIN_LARGE_GROUP_FRACTION : MIN_EVIDENCE_FRACTION;
  if (members.length < MIN_MATCH_COUNT || evidence < minFraction * sumEvidence(shapes)) return null;

  const size = {
    area: computeMedian(members.map((member) => member.area)),
    majorRadiusPx: computeMedian(members.map((member) => member.majorRadiusPx)),
    minorRadiusPx: computeMedian(members.map((member) => member.minorRadiusPx)),
  };
  const memberColors = members.map((member) => measureColor(member, image));
  return {
    ...size,
    evidence,
    matchesSize: (shape) => haveSameSize(shape, size),
    matchesColor(shape) {
      const color = measureColor(shape, image);
      return memberColors.some((memberColor) => computeColorDistance(color, memberColor) < MAX_COLOR_DISTANCE);
    },
  };
}
