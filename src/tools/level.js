export const LEVEL_TOOL = {
  id: "level",
  summary: "Bubble and slope",
  keywords: "spirit plumb tilt inclinometer pitch grade",
  requirement: "accelerometer",
  permission: { kind: "motion", reason: "The level reads the motion sensor to find the direction of gravity." },
  guide: {
    steps: [
      "Lay the phone flat for a surface, or stand it on any edge for a shelf or a frame.",
      "The bubble floats to the high side. It turns green and the phone vibrates within 0.5°.",
      "Tap Hold to keep a reading while you pick the phone up.",
    ],
    tips: [
      "Calibrate once for each side that you use. It cancels a camera bump or a case, and needs no level surface.",
      "Set zero makes the current angle read 0.0°, to compare one surface with another. It stays until you reset it.",
      "To check a wall or a post, hold the phone's side against it. With its back against the wall, read Lean.",
    ],
    limits: ["A phone spans only a short stretch. Lay it on a straight board to level a long run."],
  },
};
