import { buildPyramid } from "./buildPyramid.js";
import { computeContrast } from "./computeContrast.js";
import { computeGradient } from "./computeGradient.js";
import { describeObjects } from "./describeObjects.js";
import { DEFAULT_MIN_SIZE, DEFAULT_SENSITIVITY } from "./detectionOptions.js";
import { estimateBackground } from "./estimateBackground.js";
import { traceContour } from "./raster/traceContour.js";
import { segmentForeground } from "./segmentForeground.js";
import { splitAtNecks } from "./splitAtNecks.js";

/** The long side to which a photo is reduced before detection. */
export const DETECTION_SIZE_PX = 640;

export function* runDetectionStages(image, sensitivity) {
  const pyramid = buildPyramid(image);
  yield 0.2;
  const contrast = computeContrast(pyramid[0], estimateBackground(pyramid[1], computeGradient(pyramid[1])));
  yield 0.6;
  const labels = new Int32Array(contrast.length);
  const shapes = splitAtNecks(segmentForeground(contrast, image, sensitivity), image)
    .filter((pixels) => pixels.length > 30)
    .map((pixels, position) => {
      for (const index of pixels) labels[index] = position + 1;
      return { area: pixels.length, contour: traceContour(labels, image.width, pixels[0]) };
    });
  return describeObjects(shapes, image);
}

export function filterBySize(objects, minSize) {
  return objects.filter(({ size }) => size >= minSize);
}

export function detectObjects(image, { sensitivity = DEFAULT_SENSITIVITY, minSize = DEFAULT_MIN_SIZE } = {}) {
  const stages = runDetectionStages(image, sensitivity);
  let step = stages.next();
  while (!step.done) step = stages.next();
  return filterBySize(step.value, minSize);
}
