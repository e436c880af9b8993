import { findComponents } from "../raster/findComponents.js";
import { averagePixels, createLabelMap, fillPixels, isTouchingFrame } from "../raster/pixels.js";
import { traceContour } from "../raster/traceContour.js";
import { computeCircularity, computeSolidity } from "../shapes/contourMetrics.js";
import { getSurfaceLuma, MIN_SURFACE_FRACTION } from "./estimateBackground.js";

const MIN_SINGLE_OBJECT_SOLIDITY = 0.93;
const MAX_HOLE_AREA_RATIO = 3;
const MIN_BORE_AREA_PX = 20;
const MIN_BORE_CIRCULARITY = 0.75;
const MAX_HIGHLIGHT_AREA_PX = 100;
const MIN_HIGHLIGHT_BRIGHTNESS = 0.75;

/** The space between touching objects is in their shade, whereas a highlight is lighter than the objects. */
function isHighlight(hole, componentLuma, image, background) {
  if (hole.length > MAX_HIGHLIGHT_AREA_PX) return false;
  const holeLuma = averagePixels(image.luma, hole);
  return holeLuma > Math.max(componentLuma, MIN_HIGHLIGHT_BRIGHTNESS * getSurfaceLuma(background, image, hole[0]));
}

/**
 * Returns `mask` with the holes filled that lie within one object: highlights, markings and the bore of a nut.
 * The spaces between touching objects stay open, because splitAtNecks needs them. A component with more than
 * `maxHoleCount` holes is taken to be a pack of objects, and keeps them all.
 */
export function fillHoles(mask, image, background, { maxHoleCount }) {
  const { width } = image;
  const holes = findComponents(mask, width, 0).filter(
    (pixels) => pixels.length < MIN_SURFACE_FRACTION * mask.length && !isTouchingFrame(pixels, image),
  );
  const holeLabels = createLabelMap(holes, image);
  const components = findComponents(mask, width, 1);
  const componentLabels = createLabelMap(components, image);
  const holesByComponent = [];
  // A hole's first pixel is in its top row, so the pixel above belongs to the enclosing component.
  for (const hole of holes) (holesByComponent[componentLabels[hole[0] - width] - 1] ??= []).push(hole);

  function isBore(hole) {
    if (hole.length < MIN_BORE_AREA_PX) return false;
    return computeCircularity(traceContour(holeLabels, width, hole[0])) > MIN_BORE_CIRCULARITY;
  }

  function selectInnerHoles(component, componentHoles) {
    if (componentHoles.length > maxHoleCount) return [];
    const isConvex = computeSolidity(traceContour(componentLabels, width, component[0])) > MIN_SINGLE_OBJECT_SOLIDITY;
    const componentLuma = averagePixels(image.luma, component);
    return componentHoles.filter((hole) => {
      if (isConvex && hole.length < MAX_HOLE_AREA_RATIO * component.length) return true;
      return isHighlight(hole, componentLuma, image, background) || isBore(hole);
    });
  }

  const filledMask = mask.slice();
  holesByComponent
    .flatMap((componentHoles, componentIndex) => selectInnerHoles(components[componentIndex], componentHoles))
    .forEach((hole) => fillPixels(filledMask, hole, 1));
  return filledMask;
}
