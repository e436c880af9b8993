import { AR_ACCURACY_LIMIT, AR_STEADY_AIM_TIP } from "./arGuideText";

export const ANGLE_TOOL = {
  id: "angle",
  summary: "Corners and slopes",
  keywords: "protractor corner degrees miter mitre square",
  requirement: "ar",
  permission: {
    kind: "camera",
    reason: "Handspan looks through the camera to find surfaces and measure the angle between them.",
  },
  guide: {
    steps: [
      "Three points: add a point on one arm, then the corner, then the other arm.",
      "Two surfaces: add one point on each surface.",
    ],
    tips: ["Longer arms give a steadier angle.", AR_STEADY_AIM_TIP],
    limits: ["With 50 cm arms, an error of 1 cm changes the angle by about 1°.", AR_ACCURACY_LIMIT],
  },
};
