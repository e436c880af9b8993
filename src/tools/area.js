import { AR_ACCURACY_LIMIT } from "./arGuideText";

export const AREA_TOOL = {
  id: "area",
  summary: "Trace an outline",
  keywords: "floor wall surface square feet meters perimeter flooring paint quote room",
  requirement: "ar",
  permission: { kind: "camera", reason: "Handspan looks through the camera to find surfaces and measure their area." },
  guide: {
    steps: [
      "Add a point at each corner, in order around the edge.",
      "Tap Done, or add a point on the first one, to close the outline.",
    ],
    tips: [
      "For a rectangle, tap Length or Width and type both from your tape. For other shapes, one typed edge scales the whole outline.",
      "Save a floor, then open Materials in History to quote flooring, paint and baseboard.",
    ],
    limits: [
      "An outline has 3 to 50 points and cannot cross itself.",
      "Walls and other vertical surfaces need a depth scanner.",
      AR_ACCURACY_LIMIT,
    ],
  },
};
