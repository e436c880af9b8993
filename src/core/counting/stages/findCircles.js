import { computeMean } from "../../math/statistics.js";
import { findCircleCenters } from "../circles/findCircleCenters.js";
import { createRimContour, fitRims } from "../circles/fitRims.js";

/** The octaves that are searched, in pixels of a pyramid level: radii of 6 to 112 px at full size. */
export const RADIUS_BANDS = [
  { level: 1, minRadiusPx: 3, maxRadiusPx: 7 },
  { level: 1, minRadiusPx: 7, maxRadiusPx: 14 },
  { level: 2, minRadiusPx: 7, maxRadiusPx: 14 },
  { level: 3, minRadiusPx: 7, maxRadiusPx: 14 },
];

const MIN_CANDIDATE_SUPPORT = 0.6;

/** Maps a pixel center to a pyramid level that is `scale` times larger. */
function scalePoint({ x, y }, scale) {
  return { x: (x + 0.5) * scale - 0.5, y: (y + 0.5) * scale - 0.5 };
}

function createCircle(center, { radii, edgeStrength, edgeSupport }, scale) {
  const fullSizeRadii = radii.map((radius) => radius * scale);
  const contour = createRimContour(scalePoint(center, scale), fullSizeRadii);
  const radiusPx = computeMean(fullSizeRadii);
  return {
    isCircle: true,
    x: computeMean(contour.map(({ x }) => x)),
    y: computeMean(contour.map(({ y }) => y)),
    majorRadiusPx: radiusPx,
    minorRadiusPx: radiusPx,
    area: Math.PI * radiusPx ** 2,
    contour,
    edgeStrength,
    edgeSupport,
  };
}

/**
 * Returns the circle candidates of one of RADIUS_BANDS, as overlapping Shapes without `pixels`. Centers are found at
 * the band's level of `gradients`, where voting is cheap, and rims are fitted one level finer.
 */
export function findCircles(gradients, { level, minRadiusPx, maxRadiusPx }) {
  const fitLevel = level - 1;
  return findCircleCenters(gradients[level], minRadiusPx, maxRadiusPx).flatMap((coarseCenter) => {
    const center = scalePoint(coarseCenter, 2);
    return fitRims(gradients[fitLevel], center, 2 * minRadiusPx, 2 * maxRadiusPx + 1)
      .filter(({ edgeSupport }) => edgeSupport >= MIN_CANDIDATE_SUPPORT)
      .map((rim) => createCircle(center, rim, 2 ** fitLevel));
  });
}
