import { createCoverageLookup, findTypicalValue } from "../shapes/shape.js";

// Ratios to the template and to the typical edge strength.
const MIN_TEMPLATE_AREA_RATIO = 0.3;
const MIN_TEMPLATE_WIDTH_RATIO = 0.5;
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

  function isMissedMatch(region) {
    const minStrength = strictness * MIN_MATCH_STRENGTH_RATIO * typicalStrength;
    const hasOutline = region.edgeSupport >= MIN_MATCH_SUPPORT && region.edgeStrength >= minStrength;
    // An object in the middle of a pack has too little free outline to judge.
    const isPacked = region.contactFraction >= MIN_PACKED_CONTACT_FRACTION;
    if (region.frameFraction > 0 || !(hasOutline || isPacked)) return false;
    return (
      template.matchesSize(region) && getCoverage(region) < MAX_RECOVERED_COVERAGE && template.matchesColor(region)
    );
  }

  function isPlausible(shape) {
    if (shape.area < strictness * MIN_TEMPLATE_AREA_RATIO * template.area) return false;
    if (shape.isCircle || template.matchesSize(shape)) return true;
    if (shape.minorRadiusPx < MIN_TEMPLATE_WIDTH_RATIO * template.minorRadiusPx) return false;
    if (template.matchesColor(shape)) return true;
    if (shape.frameFraction > 0 || shape.edgeSupport < MIN_MISMATCH_SUPPORT) return false;
    return shape.weakEdgeStrength > strictness * MIN_MISMATCH_STRENGTH_RATIO * typicalStrength;
  }

  return [...shapes.filter(isPlausible), ...allRegions.filter(isMissedMatch)];
}
