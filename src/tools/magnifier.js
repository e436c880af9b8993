export const MAGNIFIER_TOOL = {
  id: "magnifier",
  summary: "Read small print",
  keywords: "zoom loupe glass macro torch flashlight",
  requirement: "camera",
  permission: { kind: "camera", reason: "The magnifier shows the camera image enlarged." },
  guide: {
    steps: ["Point the camera at the detail.", "Pinch or drag the slider to zoom."],
    tips: ["Freeze the image to read it without holding still."],
    limits: ["High zoom enlarges the image without adding detail."],
  },
};
