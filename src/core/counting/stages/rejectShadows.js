import { computeMean } from "../../math/statistics.js";
import { averagePixels } from "../raster/pixels.js";
import { getSurfaceLuma } from "./estimateBackground.js";

const MIN_SHADOW_COUNT = 4;
const MIN_SHADOW_FRACTION = 0.5;
const MAX_SHADOW_DISTANCE_RATIO = 2.2;
const MIN_CASTER_AREA_RATIO = 0.5;
const MIN_DIRECTION_AGREEMENT = 0.6;

function findCaster(shadow, lightRegions) {
  return lightRegions.find(({ x, y, area, minorRadiusPx }) => {
    const maxDistancePx = MAX_SHADOW_DISTANCE_RATIO * (minorRadiusPx + shadow.minorRadiusPx);
    return area > MIN_CASTER_AREA_RATIO * shadow.area && Math.hypot(shadow.x - x, shadow.y - y) < maxDistancePx;
  });
}

/** Returns the mean resultant length of the directions from caster to shadow: 1 if all agree, near 0 if random. */
function computeDirectionAgreement(pairs) {
  const anglesRad = pairs.map(({ shadow, caster }) => Math.atan2(shadow.y - caster.y, shadow.x - caster.x));
  return Math.hypot(computeMean(anglesRad.map(Math.cos)), computeMean(anglesRad.map(Math.sin)));
}

/**
 * Returns `regions` without the hard shadows of light objects. Dark regions are shadows when most of them lie next
 * to a light region, on the same side of it.
 */
export function rejectShadows(regions, image, background) {
  const isDark = ({ pixels }) => averagePixels(image.luma, pixels) < getSurfaceLuma(background, image, pixels[0]);
  const darkRegions = new Set(regions.filter(isDark));
  const lightRegions = regions.filter((region) => !darkRegions.has(region));
  const pairs = [...darkRegions]
    .map((shadow) => ({ shadow, caster: findCaster(shadow, lightRegions) }))
    .filter(({ caster }) => caster);
  if (pairs.length < Math.max(MIN_SHADOW_COUNT, MIN_SHADOW_FRACTION * darkRegions.size)) return regions;
  if (computeDirectionAgreement(pairs) < MIN_DIRECTION_AGREEMENT) return regions;

  const shadows = new Set(pairs.map(({ shadow }) => shadow));
  return regions.filter((region) => !shadows.has(region));
}
