import { clampValue } from "../../math/numbers.js";
import { computeHistogram, findQuantile } from "../raster/histogram.js";
import { createLabelMap, isAtFrame } from "../raster/pixels.js";
import { traceContour } from "../raster/traceContour.js";
import { computeSolidity, countEnclosedPixels } from "../shapes/contourMetrics.js";
import { fitEllipse } from "../shapes/fitEllipse.js";

const MIN_REGION_AREA_PX = 14;
const MIN_NORMAL_ALIGNMENT = 0.9;
const TANGENT_SPAN_FRACTION = 0.04;
const MIN_TANGENT_SPAN_PX = 2;
const MAX_TANGENT_SPAN_PX = 5;

/** Compares `contour` with the image's edges, leaving out the parts that meet the frame or another region. */
function measureEdges(contour, labels, gradient) {
  const { abs, round, sqrt } = Math;
  const { width, gradientX, gradientY, magnitude } = gradient;
  const pointCount = contour.length;
  const span = clampValue(round(TANGENT_SPAN_FRACTION * pointCount), MIN_TANGENT_SPAN_PX, MAX_TANGENT_SPAN_PX);
  const strengths = [];
  let frameCount = 0;
  let contactCount = 0;
  let alignedCount = 0;
  for (let position = 0; position < pointCount; position++) {
    const { x, y } = contour[position];
    if (isAtFrame(x, y, gradient)) {
      frameCount++;
      continue;
    }
    const before = contour[(position + pointCount - span) % pointCount];
    const after = contour[(position + span) % pointCount];
    const tangentX = after.x - before.x;
    const tangentY = after.y - before.y;
    const tangentLength = sqrt(tangentX * tangentX + tangentY * tangentY) || 1;
    const normalX = tangentY / tangentLength;
    const normalY = -tangentX / tangentLength;
    const inside = y * width + x;
    const outside = inside + round(normalY) * width + round(normalX);
    if (labels[outside] !== 0 && labels[outside] !== labels[inside]) {
      contactCount++;
      continue;
    }
    const edge = magnitude[outside] > magnitude[inside] ? outside : inside;
    const dx = gradientX[edge];
    const dy = gradientY[edge];
    const alignment = abs(dx * normalX + dy * normalY) / (sqrt(dx * dx + dy * dy) || 1);
    strengths.push(round(alignment * magnitude[edge]));
    if (alignment > MIN_NORMAL_ALIGNMENT) alignedCount++;
  }
  const histogram = computeHistogram(strengths);
  return {
    edgeSupport: alignedCount / Math.max(strengths.length, 1),
    edgeStrength: findQuantile(histogram, 0.5),
    weakEdgeStrength: findQuantile(histogram, 0.25),
    frameFraction: frameCount / pointCount,
    contactFraction: contactCount / pointCount,
  };
}

/** Returns a Shape for each of `pixelLists` that is large enough to measure. Each list is in ascending order. */
export function measureRegions(pixelLists, gradient) {
  const largeLists = pixelLists.filter((pixels) => pixels.length >= MIN_REGION_AREA_PX);
  const labels = createLabelMap(largeLists, gradient);
  return largeLists.map((pixels) => {
    const contour = traceContour(labels, gradient.width, pixels[0]);
    return {
      isCircle: false,
      pixels,
      contour,
      area: pixels.length,
      solidity: (computeSolidity(contour) * pixels.length) / countEnclosedPixels(contour),
      ...fitEllipse(pixels, gradient.width),
      ...measureEdges(contour, labels, gradient),
    };
  });
}
