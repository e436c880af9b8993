const path = require("node:path");
const { COLORS, FONT_FAMILIES, RADII_PT, TYPE_SCALE_PT } = require("./src/theme/tokens");

const REM_PT = 16;
// Half steps of the 4 pt grid, from 0 to 96. They are in px, so that only text follows the font scale.
const SPACING_STEPS = Array.from({ length: 193 }, (_, index) => index / 2);

function mapEntries(object, mapEntry) {
  return Object.fromEntries(Object.entries(object).map(mapEntry));
}

function createColorVariables(colors) {
  return { ":root": mapEntries(colors, ([role, color]) => [`--color-${role}`, color]) };
}

module.exports = {
  // Absolute, because a relative glob matches no files when the working directory is dev/.
  content: [path.join(__dirname, "src/{components,navigation,screens}/**/*.js")],
  presets: [require("nativewind/preset")],
  darkMode: "media",
  // Each Inter weight is its own font family, so font-bold selects a family and not a synthetic weight.
  corePlugins: { fontWeight: false },
  theme: {
    spacing: { px: "1px", ...Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])) },
    fontSize: mapEntries(TYPE_SCALE_PT, ([name, sizes]) => [name, sizes.map((sizePt) => `${sizePt / REM_PT}rem`)]),
    extend: {
      colors: mapEntries(COLORS.light, ([role]) => [role, `var(--color-${role})`]),
      fontFamily: FONT_FAMILIES,
      borderRadius: mapEntries(RADII_PT, ([name, radiusPt]) => [name, `${radiusPt}px`]),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ...createColorVariables(COLORS.light),
        "@media (prefers-color-scheme: dark)": createColorVariables(COLORS.dark),
      }),
  ],
};
