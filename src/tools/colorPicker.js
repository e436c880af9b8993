export const COLOR_PICKER_TOOL = {
  id: "colorPicker",
  summary: "HEX, RGB and HSB",
  keywords: "colour swatch paint palette eyedropper",
  requirement: "camera",
  permission: { kind: "camera", reason: "The color picker reads the color of whatever is inside the ring." },
  guide: {
    steps: [
      "Fill the inner ring with the color that you want.",
      "Tap HEX, RGB or HSB to copy it, or tap Save to keep the swatch.",
      "Tap Freeze, then drag or tap to move the ring over the picture.",
    ],
    tips: [
      "To compare two colors, aim at white paper and tap White. Then read both in that same light.",
      "You can also freeze the paper and your color together, put the ring on the paper and tap White.",
      "Soft daylight works best. Avoid glare and your phone's shadow.",
    ],
    limits: [
      "Light and the camera both change a color, most when it fills the picture. Check paint against a real sample.",
      "The name is the nearest everyday color name, not a paint maker's code.",
    ],
  },
};
