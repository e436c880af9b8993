export const LEVEL_TOOL = {
  id: "level",
  summary: "Bubble and slope",
  keywords: "spirit plumb tilt inclinometer pitch grade",
  requirement: "accelerometer",
  permission: { kind: "motion", reason: "The level reads the motion sensor to find the direction of gravity." },
  guide: {
    steps: ["Lay the phone flat, or stand it on an edge."],
    tips: ["Set zero to compare one surface with another."],
    limits: ["A camera bump or side button tilts the phone."],
  },
};
