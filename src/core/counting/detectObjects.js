import { DEFAULT_MIN_SIZE, DEFAULT_SENSITIVITY } from "./detectionOptions.js";
import { applyTemplate } from "./stages/applyTemplate.js";
import { bridgeGaps } from "./stages/bridgeGaps.js";
import { buildPyramid } from "./stages/buildPyramid.js";
import { combineShapes } from "./stages/combineShapes.js";
import { computeContrast } from "./stages/computeContrast.js";
import { computeGradient } from "./stages/computeGradient.js";
import { describeObjects } from "./stages/describeObjects.js";
import { estimateBackground } from "./stages/estimateBackground.js";
import { fillHoles } from "./stages/fillHoles.js";
import { findCircles, RADIUS_BANDS } from "./stages/findCircles.js";
import { findTemplate } from "./stages/findTemplate.js";
import { measureRegions } from "./stages/measureRegions.js";
import { rejectClutter } from "./stages/rejectClutter.js";
import { rejectOutliers } from "./stages/rejectOutliers.js";
import { rejectShadows } from "./stages/rejectShadows.js";
import { segmentForeground } from "./stages/segmentForeground.js";
import { selectSegmentation } from "./stages/selectSegmentation.js";
import { splitAtNecks } from "./stages/splitAtNecks.js";
import { splitClusters } from "./stages/splitClusters.js";

/** The long side to which a photo must be reduced before detection. The stages' pixel constants assume it. */
export const DETECTION_SIZE_PX = 640;

// A low threshold keeps a shiny or patterned object whole. A high one separates objects that lie close together.
const SOLID_MASK_OPTIONS = { peakRatio: 0.5, maxOtsuRatio: 0.8, maxHoleCount: Infinity };
const TIGHT_MASK_OPTIONS = { peakRatio: 0.6, maxOtsuRatio: 1.35, maxHoleCount: 12 };

/**
 * @typedef {object} DetectedObject Coordinates are fractions of the image's width and height.
 * @property {number} x Left of the bounding box.
 * @property {number} y Top of the bounding box.
 * @property {number} w
 * @property {number} h
 * @property {number} size The value that `minSize` is compared with.
 * @property {{x: number, y: number}[]} outline
 */

/** `strictness` scales the least contrast and size that count, from 2 at sensitivity 0 to 0.5 at sensitivity 1. */
function computeThresholds(sensitivity) {
  return {
    strictness: 2 ** (1 - 2 * sensitivity),
    maxNeckRatio: 0.55 + 0.26 * sensitivity,
    minCircleSupport: 0.87 - 0.14 * sensitivity,
  };
}

function extractRegions(foregroundMask, maskOptions, { image, gradient, background, contrast }, thresholds) {
  const mask = fillHoles(foregroundMask, image, background, maskOptions);
  const allRegions = measureRegions(splitAtNecks(mask, image, thresholds), gradient);
  const regions = rejectShadows(rejectClutter(allRegions, contrast, gradient), image, background);
  return { mask, allRegions, regions };
}

/** Yields the completed fraction between stages, so that a caller can pause or stop, and returns the objects. */
export function* runDetectionStages({ data, width, height }, sensitivity) {
  if (data.length !== 4 * width * height) {
    throw new RangeError(
      `data.length must be ${4 * width * height} for ${width} × ${height} RGBA, received ${data.length}`,
    );
  }
  const thresholds = computeThresholds(sensitivity);
  const size = { width, height };
  const pyramid = buildPyramid({ data, width, height });
  const [image, , quarterImage] = pyramid;
  yield 0.1;
  const gradients = pyramid.map(computeGradient);
  const [gradient, halfGradient] = gradients;
  yield 0.2;

  // Regions: whatever differs from the surface.
  const background = estimateBackground(quarterImage, halfGradient);
  const contrast = computeContrast(image, background);
  yield 0.25;
  const planes = { image, gradient, background, contrast };
  const solidMask = bridgeGaps(segmentForeground(contrast, size, SOLID_MASK_OPTIONS, thresholds), image, background);
  const tightMask = segmentForeground(contrast, size, TIGHT_MASK_OPTIONS, thresholds);
  yield 0.35;
  const solidSegmentation = extractRegions(solidMask, SOLID_MASK_OPTIONS, planes, thresholds);
  yield 0.55;
  const tightSegmentation = extractRegions(tightMask, TIGHT_MASK_OPTIONS, planes, thresholds);
  const { mask, allRegions, regions } = selectSegmentation(solidSegmentation, tightSegmentation, image);
  yield 0.7;

  // Circles: whatever has a round edge.
  const circlesByBand = [];
  for (const band of RADIUS_BANDS) {
    circlesByBand.push(findCircles(gradients, band));
    yield 0.7 + 0.05 * circlesByBand.length;
  }

  // Objects: the candidates that agree with the rest of the photo.
  const shapes = rejectOutliers(combineShapes(regions, circlesByBand.flat(), mask, size, thresholds), thresholds);
  yield 0.95;
  const template = findTemplate(shapes, image);
  if (!template) return describeObjects(shapes, size);
  const matchedShapes = applyTemplate(shapes, allRegions, template, size, thresholds);
  return describeObjects(splitClusters(matchedShapes, template, gradient), size);
}

export function filterBySize(objects, minSize) {
  return objects.filter(({ size }) => size >= minSize);
}

/** Returns the DetectedObjects of the RGBA `image` in reading order. */
export function detectObjects(image, { sensitivity = DEFAULT_SENSITIVITY, minSize = DEFAULT_MIN_SIZE } = {}) {
  const stages = runDetectionStages(image, sensitivity);
  let step = stages.next();
  while (!step.done) step = stages.next();
  return filterBySize(step.value, minSize);
}
