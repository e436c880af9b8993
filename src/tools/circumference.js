import { AR_ACCURACY_LIMIT, TYPED_LENGTH_TIP } from "./arGuideText";

export const CIRCUMFERENCE_TOOL = {
  id: "circumference",
  summary: "Around round objects",
  keywords: "circle round diameter radius girth pipe",
  requirement: "ar",
  permission: {
    kind: "camera",
    reason: "Handspan looks through the camera to find surfaces and measure around round objects.",
  },
  guide: {
    steps: [
      "Diameter: add a point on one side, then one directly opposite.",
      "Trace edge: add points around the edge, then tap Done.",
    ],
    tips: [
      "A trace joins points with straight lines, so it reads short. When five or more points lie on a circle, that circle is shown too.",
      TYPED_LENGTH_TIP,
    ],
    limits: [AR_ACCURACY_LIMIT],
  },
};
