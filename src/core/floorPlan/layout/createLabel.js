import { computeTextAngleDeg, createCenteredSegment } from "../segment.js";

// Approximate advance widths of Inter SemiBold.
const NARROW_CHARACTER_PATTERN = /[ .′/1]/g;
const NARROW_CHARACTER_WIDTH_EM = 0.34;
const CHARACTER_WIDTH_EM = 0.68;

/** Returns a text centered on `center` along the unit vector `direction`. `axis` and `radiusPt` are its capsule. */
export function createLabel({ text, fontSizePt, center, direction }) {
  const narrowCount = text.match(NARROW_CHARACTER_PATTERN)?.length ?? 0;
  const widthEm = narrowCount * NARROW_CHARACTER_WIDTH_EM + (text.length - narrowCount) * CHARACTER_WIDTH_EM;
  const widthPt = widthEm * fontSizePt;
  const radiusPt = 0.6 * fontSizePt;
  // The capsule's round ends extend past the text, so that they cover its corners.
  const halfAxisPt = (widthPt - radiusPt) / 2;
  const axis = createCenteredSegment(center, direction, halfAxisPt);
  return { text, fontSizePt, center, angleDeg: computeTextAngleDeg(direction), widthPt, axis, radiusPt };
}
