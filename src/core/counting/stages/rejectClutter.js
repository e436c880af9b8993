import { averagePixels } from "../raster/pixels.js";

const MAX_FRAME_FRACTION = 0.27;
const MIN_SOLIDITY = 0.4;
const MIN_MINOR_RADIUS_PX = 1.8;
const MAX_ELONGATION = 20;
const MAX_ELONGATION_AT_FRAME = 7;
const MIN_REGION_SUPPORT = 0.5;
const MIN_EDGE_STRENGTH = 5;
const STRENGTH_NOISE_FACTOR = 2.5;
const MIN_SHARPNESS = 0.12;
const MAX_CONTACT_FRACTION = 0.6;

/** A seam, a scratch or the rim of a plate. */
function isLine({ solidity, majorRadiusPx, minorRadiusPx, frameFraction }) {
  const maxElongation = frameFraction > 0 ? MAX_ELONGATION_AT_FRAME : MAX_ELONGATION;
  return solidity < MIN_SOLIDITY || minorRadiusPx < Math.max(MIN_MINOR_RADIUS_PX, majorRadiusPx / maxElongation);
}

/** A piece of something larger: mostly outside the frame, or one patch among others. */
function isFragment({ frameFraction, contactFraction }) {
  return frameFraction > MAX_FRAME_FRACTION || contactFraction > MAX_CONTACT_FRACTION;
}

/** Glare, stains and soft shadows fade out, whereas an object ends at an edge. */
function hasSharpOutline({ pixels, edgeSupport, edgeStrength }, contrast, noise) {
  const minStrength = Math.max(
    MIN_EDGE_STRENGTH,
    STRENGTH_NOISE_FACTOR * noise,
    MIN_SHARPNESS * averagePixels(contrast, pixels),
  );
  return edgeSupport >= MIN_REGION_SUPPORT && edgeStrength >= minStrength;
}

/** Returns the `regions` that could be objects, each judged on its own. */
export function rejectClutter(regions, contrast, { noise }) {
  return regions.filter((region) => !isLine(region) && !isFragment(region) && hasSharpOutline(region, contrast, noise));
}
