import { AR_ACCURACY_LIMIT, AR_STEADY_AIM_TIP, TYPED_LENGTH_TIP } from "./arGuideText";

export const DISTANCE_TOOL = {
  id: "distance",
  summary: "Point to point",
  keywords: "tape ruler length measure path span",
  requirement: "ar",
  permission: {
    kind: "camera",
    reason: "Handspan looks through the camera to find surfaces and measure the distance between points.",
  },
  guide: {
    steps: [
      "Aim the ring at the start and add a point.",
      "Aim at the end and add another.",
      "Add more points to extend the path, or save.",
    ],
    tips: [AR_STEADY_AIM_TIP, TYPED_LENGTH_TIP],
    limits: [AR_ACCURACY_LIMIT, "Glass, mirrors and plain white surfaces are hard to track."],
  },
};
