export const MAGNIFIER_TOOL = {
  id: "magnifier",
  summary: "Read small print",
  keywords: "zoom loupe glass macro torch flashlight",
  requirement: "camera",
  permission: { kind: "camera", reason: "The magnifier shows the camera image enlarged." },
  guide: {
    steps: [
      "Hold the phone about a hand's length from the detail.",
      "Pinch or drag the slider to zoom, and tap to focus.",
      "Tap Freeze to read without holding still. You can then zoom, move and save the picture.",
    ],
    tips: [
      "If it's blurry, move back a little and zoom in instead.",
      "The torch sharpens the picture in dim light. Tilt shiny labels to avoid its glare.",
    ],
    limits: ["High zoom enlarges the picture without adding detail.", "Some cameras have no torch or stabilization."],
  },
};
