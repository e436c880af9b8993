import { colord, extend } from "colord";
import labPlugin from "colord/plugins/lab";
import { HEX_BY_COLOR_NAME } from "./colorNames.js";

extend([labPlugin]);

const CANDIDATE_COUNT = 6;

const NAMED_COLORS = Object.entries(HEX_BY_COLOR_NAME).map(([name, hex]) => {
  const color = colord(hex);
  return { name, color, lab: color.toLab() };
});

function sortByDistance(namedColors, computeDistance) {
  return namedColors
    .map((namedColor) => ({ namedColor, distance: computeDistance(namedColor) }))
    .sort((a, b) => a.distance - b.distance)
    .map(({ namedColor }) => namedColor);
}

/** Returns the name of the color that looks most like `rgb`, which is {r, g, b}. */
export function findColorName(rgb) {
  const target = colord(rgb);
  const { l, a, b } = target.toLab();
  // CIEDE2000 follows perception closely but is slow, so it ranks only the nearest colors in CIELAB.
  const nearestColors = sortByDistance(NAMED_COLORS, ({ lab }) => Math.hypot(lab.l - l, lab.a - a, lab.b - b));
  return sortByDistance(nearestColors.slice(0, CANDIDATE_COUNT), ({ color }) => target.delta(color))[0].name;
}
