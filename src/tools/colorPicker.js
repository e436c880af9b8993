export const COLOR_PICKER_TOOL = {
  id: "colorPicker",
  summary: "HEX, RGB and HSB",
  keywords: "colour swatch paint palette eyedropper",
  requirement: "camera",
  permission: { kind: "camera", reason: "The color picker reads the color of whatever is inside the ring." },
  guide: {
    steps: ["Aim the ring at a color.", "Tap a value to copy it, or save the swatch."],
    tips: ["Freeze the frame to drag the ring over it."],
    limits: ["Lighting changes the color that a camera sees."],
  },
};
