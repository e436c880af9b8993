import { computeMean } from "../../math/statistics.js";
import { computeHistogram, findQuantile } from "../raster/histogram.js";

const RAY_COUNT = 32;
const RAY_ANGLES_RAD = Array.from({ length: RAY_COUNT }, (_, ray) => (2 * Math.PI * ray) / RAY_COUNT);
const COSINES = RAY_ANGLES_RAD.map((angleRad) => Math.cos(angleRad));
const SINES = RAY_ANGLES_RAD.map((angleRad) => Math.sin(angleRad));

const MIN_RADIAL_ALIGNMENT = 0.9;
const MIN_RIM_MAGNITUDE = 4;
const RIM_NOISE_FACTOR = 1.5;
const MIN_HIT_FRACTION = 0.45;
const RADIUS_TOLERANCE = 0.15;
const MIN_RELATIVE_RIM_STRENGTH = 0.2;

/**
 * Returns the gradient magnitude around `center` at `[radius * RAY_COUNT + ray]`. It is positive for an edge that
 * crosses the ray squarely, as the rim of a circle does, and negative for any other edge.
 */
function samplePolarEdges({ width, height, gradientX, gradientY, magnitude, noise }, center, minRadiusPx, maxRadiusPx) {
  const threshold = Math.max(MIN_RIM_MAGNITUDE, RIM_NOISE_FACTOR * noise);
  const minSquaredAlignment = MIN_RADIAL_ALIGNMENT ** 2;
  const originX = center.x + 0.5;
  const originY = center.y + 0.5;
  const edges = new Int16Array(2 * maxRadiusPx * RAY_COUNT);
  for (let ray = 0; ray < RAY_COUNT; ray++) {
    const cosine = COSINES[ray];
    const sine = SINES[ray];
    for (let radius = minRadiusPx; radius <= maxRadiusPx; radius++) {
      const x = originX + radius * cosine;
      const y = originY + radius * sine;
      if (x < 0 || y < 0 || x >= width || y >= height) break;
      const index = (y | 0) * width + (x | 0);
      const strength = magnitude[index];
      if (strength < threshold) continue;
      const dx = gradientX[index];
      const dy = gradientY[index];
      const radial = dx * cosine + dy * sine;
      const isAligned = radial * radial >= minSquaredAlignment * (dx * dx + dy * dy);
      edges[radius * RAY_COUNT + ray] = isAligned ? strength : -strength;
    }
  }
  return edges;
}

/** Returns how much of a rim lies at `radius`, or 0 if too few rays meet one there. */
function scoreRadius(edges, radius) {
  let hitCount = 0;
  let strengthSum = 0;
  for (let index = radius * RAY_COUNT, end = index + RAY_COUNT; index < end; index++) {
    const strength = edges[index];
    if (strength <= 0) continue;
    hitCount++;
    strengthSum += strength;
  }
  return hitCount < MIN_HIT_FRACTION * RAY_COUNT ? 0 : hitCount * strengthSum;
}

function getTolerancePx(radiusPx) {
  return Math.ceil(RADIUS_TOLERANCE * radiusPx);
}

/** Returns, for each ray, the radius of the strongest rim edge near `nominalRadiusPx`. */
function findRimRadii(edges, nominalRadiusPx) {
  const tolerancePx = getTolerancePx(nominalRadiusPx);
  return RAY_ANGLES_RAD.map((_, ray) => {
    let rimRadius = nominalRadiusPx;
    let rimStrength = 0;
    for (let radius = nominalRadiusPx - tolerancePx; radius <= nominalRadiusPx + tolerancePx; radius++) {
      const strength = edges[radius * RAY_COUNT + ray];
      if (strength <= rimStrength) continue;
      rimRadius = radius;
      rimStrength = strength;
    }
    return rimRadius;
  });
}

/** Keeps the first two Fourier harmonics of `radii`: an offset of the center, and the ellipse of a tilted view. */
function smoothRadii(radii) {
  const smoothedRadii = new Array(RAY_COUNT).fill(computeMean(radii));
  for (const harmonic of [1, 2]) {
    let cosineSum = 0;
    let sineSum = 0;
    for (let ray = 0; ray < RAY_COUNT; ray++) {
      const phase = (harmonic * ray) % RAY_COUNT;
      cosineSum += radii[ray] * COSINES[phase];
      sineSum += radii[ray] * SINES[phase];
    }
    for (let ray = 0; ray < RAY_COUNT; ray++) {
      const phase = (harmonic * ray) % RAY_COUNT;
      smoothedRadii[ray] += (2 * (cosineSum * COSINES[phase] + sineSum * SINES[phase])) / RAY_COUNT;
    }
  }
  return smoothedRadii;
}

function fitRim(edges, nominalRadiusPx) {
  const radii = smoothRadii(findRimRadii(edges, nominalRadiusPx));
  // The stronger of the two nearest samples decides. Taking the better aligned one would find rims in any texture.
  const strengths = radii.map((radius, ray) => {
    const innerIndex = (radius | 0) * RAY_COUNT + ray;
    const inner = edges[innerIndex];
    const outer = edges[innerIndex + RAY_COUNT];
    return inner + outer > 0 ? Math.max(inner, outer) : 0;
  });
  const edgeStrength = findQuantile(computeHistogram(strengths), 0.5);
  const hitCount = strengths.filter((strength) => strength > MIN_RELATIVE_RIM_STRENGTH * edgeStrength).length;
  return { radii, edgeStrength, edgeSupport: hitCount / RAY_COUNT };
}

/** Returns `{radii, edgeStrength, edgeSupport}` for each roughly circular rim around `center`, with a radius per ray. */
export function fitRims(gradient, center, minRadiusPx, maxRadiusPx) {
  const innerRadiusPx = minRadiusPx - getTolerancePx(minRadiusPx);
  const edges = samplePolarEdges(gradient, center, innerRadiusPx, maxRadiusPx + getTolerancePx(maxRadiusPx));
  const scores = [];
  for (let radius = minRadiusPx - 1; radius <= maxRadiusPx + 1; radius++) scores[radius] = scoreRadius(edges, radius);
  const rims = [];
  for (let radius = minRadiusPx; radius <= maxRadiusPx; radius++) {
    if (scores[radius] >= scores[radius - 1] && scores[radius] > scores[radius + 1]) rims.push(fitRim(edges, radius));
  }
  return rims;
}

/** Returns the point on each ray from `center` at that ray's radius. */
export function createRimContour(center, radii) {
  return radii.map((radius, ray) => ({ x: center.x + radius * COSINES[ray], y: center.y + radius * SINES[ray] }));
}
