import { fitEllipse } from "./fitEllipse.js";

const ITERATION_COUNT = 4;
const MIN_SAMPLES_PER_PART = 40;

/** Cuts `pixels` into `partCount` slices of equal area along the direction `angleRad`. */
function slicePixels(pixels, partCount, angleRad, width) {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  const offsets = pixels.map((index) => Math.round((index % width) * cosine + ((index / width) | 0) * sine));
  const minOffset = offsets.reduce((minimum, offset) => (offset < minimum ? offset : minimum));
  const buckets = [];
  pixels.forEach((index, position) => (buckets[offsets[position] - minOffset] ??= []).push(index));
  const sortedPixels = buckets.flat();
  const partArea = pixels.length / partCount;
  return Array.from({ length: partCount }, (_, part) => sortedPixels.slice(part * partArea, (part + 1) * partArea));
}

/** Places the template's ellipse on each of `parts`, and assigns every pixel to the nearest ellipse. */
function reassignPixels(pixels, parts, { majorRadiusPx, minorRadiusPx }, width) {
  const poses = parts.map((part) => {
    const { x, y, angleRad } = fitEllipse(part, width);
    return { x, y, cosine: Math.cos(angleRad), sine: Math.sin(angleRad), pixels: [] };
  });
  let distanceSum = 0;
  for (let position = 0; position < pixels.length; position++) {
    const index = pixels[position];
    const y = (index / width) | 0;
    const x = index - y * width;
    let nearestPose;
    let nearestDistance = Infinity;
    for (let poseIndex = 0; poseIndex < poses.length; poseIndex++) {
      const pose = poses[poseIndex];
      const dx = x - pose.x;
      const dy = y - pose.y;
      const along = (dx * pose.cosine + dy * pose.sine) / majorRadiusPx;
      const across = (dy * pose.cosine - dx * pose.sine) / minorRadiusPx;
      const distance = along * along + across * across;
      if (distance >= nearestDistance) continue;
      nearestPose = pose;
      nearestDistance = distance;
    }
    nearestPose.pixels.push(index);
    distanceSum += nearestDistance;
  }
  return {
    parts: poses.map((pose) => pose.pixels).filter((part) => part.length > 0),
    residual: distanceSum / pixels.length,
  };
}

/**
 * Divides `region` into up to `partCount` pixel lists shaped like `template`, by k-means with an elliptical metric.
 * Returns `{parts, residual}`; the residual is 0.5 for a perfect fit.
 */
export function partitionRegion({ pixels, angleRad }, partCount, template, width) {
  // The search runs on a sample, so that its cost does not grow with the size of the objects.
  const stride = Math.max(Math.floor(template.area / MIN_SAMPLES_PER_PART), 1);
  const samples = pixels.filter((_, position) => position % stride === 0);
  const [endToEnd, sideBySide] = [angleRad, angleRad + Math.PI / 2].map((sliceAngleRad) => {
    let partition = { parts: slicePixels(samples, partCount, sliceAngleRad, width) };
    for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
      partition = reassignPixels(samples, partition.parts, template, width);
    }
    return partition;
  });
  const { parts } = endToEnd.residual <= sideBySide.residual ? endToEnd : sideBySide;
  return reassignPixels(pixels, parts, template, width);
}
