import { createCoverageLookup, findTypicalValue } from "../shapes/shape.js";

// Ratios to the template and to the typical edge strength.
const MIN_TEMPLATE_AREA_RATIO = 0.3;
const MIN_TEMPLATE_WIDTH_RATIO = 0.5;
const MIN_CLUSTER_WIDTH_RATIO = 0.75;
const MAX_CLUSTER_AREA_RATIO = 4;
const MIN_MATCH_STRENGTH_RATIO = 0.3;
const MIN_MISMATCH_STRENGTH_RATIO = 0.4;

const MIN_MATCH_SUPPORT = 0.4;
const MIN_MISMATCH_SUPPORT = 0.75;
const MIN_PACKED_CONTACT_FRACTION = 0.6;
const MAX_RECOVERED_COVERAGE = 0.2;

/**
 * Returns `shapes` corrected by the repeated object: a rejected one of `allRegions` that matches `template` needs
 * less evidence, and a shape that differs from it needs more.
 */
export function applyTemplate(shapes, allRegions, template, size, { strictness }) {
  const typicalStrength = findTypicalValue(shapes, "edgeStrength");
  const getCoverage = createCoverageLookup(shapes, size);

  function hasStrongOutline({ edgeSupport, weakEdgeStrength }) {
    const minStrength = strictness * MIN_MISMATCH_STRENGTH_RATIO * typicalStrength;
    return edgeSupport >= MIN_MISMATCH_SUPPORT && weakEdgeStrength > minStrength;
  }

  function isSingleMatch(region) {
    if (!template.matchesSize(region)) return false;
    // An object in the middle of a pack has too little free outline to judge.
    if (region.contactFraction >= MIN_PACKED_CONTACT_FRACTION) return true;
    const minStrength = strictness * MIN_MATCH_STRENGTH_RATIO * typicalStrength;
    return region.edgeSupport >= MIN_MATCH_SUPPORT && region.edgeStrength >= minStrength;
  }

  function isSmallCluster(region) {
    if (region.minorRadiusPx < MIN_CLUSTER_WIDTH_RATIO * template.minorRadiusPx) return false;
    return region.area < MAX_CLUSTER_AREA_RATIO * template.area && hasStrongOutline(region);
  }

  function isPlausible(shape) {
    if (shape.area < strictness * MIN_TEMPLATE_AREA_RATIO * template.area) return false;
    if (shape.isCircle || template.matchesSize(shape)) return true;
    if (shape.minorRadiusPx < MIN_TEMPLATE_WIDTH_RATIO * template.minorRadiusPx) return false;
    return template.matchesColor(shape) || (shape.frameFraction === 0 && hasStrongOutline(shape));
  }

  const missedRegions = allRegions
    .filter((region) => region.frameFraction === 0 && (isSingleMatch(region) || isSmallCluster(region)))
    .filter((region) => getCoverage(region) < MAX_RECOVERED_COVERAGE && template.matchesColor(region));
  return [...shapes.filter(isPlausible), ...missedRegions];
}
