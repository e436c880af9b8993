import { mapChannels } from "./channels.js";

// A photographic white card and good copy paper both reflect about 90% of the light.
const WHITE_CARD_REFLECTANCE = 0.9;
const MIN_WHITE_LEVEL = 70;
const CLIPPED_LEVEL = 253;
// Warm indoor light leaves a white card below this saturation.
const MAX_WHITE_SATURATION = 0.4;

/** The sRGB transfer function of IEC 61966-2-1, from a level of 0 to 255 to a linear value of 0 to 1. */
function convertToLinear(level) {
  const value = level / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function convertToLevel(linearValue) {
  return 255 * (linearValue <= 0.0031308 ? 12.92 * linearValue : 1.055 * linearValue ** (1 / 2.4) - 0.055);
}

/** Returns why a Color cannot be a white reference ("tooDark", "notWhite" or "clipped"), or null if it can. */
export function findWhiteProblem({ red, green, blue }) {
  const maxLevel = Math.max(red, green, blue);
  if (maxLevel < MIN_WHITE_LEVEL) return "tooDark";
  if (1 - Math.min(red, green, blue) / maxLevel > MAX_WHITE_SATURATION) return "notWhite";
  return maxLevel >= CLIPPED_LEVEL ? "clipped" : null;
}

/** Removes the tint and the strength of the light from `color`. `whiteColor` is a white card at the same exposure. */
export function correctColor(color, whiteColor) {
  return mapChannels((channel) => {
    const reflectance =
      (WHITE_CARD_REFLECTANCE * convertToLinear(color[channel])) / convertToLinear(whiteColor[channel]);
    return convertToLevel(Math.min(1, reflectance));
  });
}
