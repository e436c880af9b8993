import { AR_ACCURACY_LIMIT, TYPED_LENGTH_TIP } from "./arGuideText";

export const VOLUME_TOOL = {
  id: "volume",
  summary: "Boxes, cylinders and piles",
  keywords: "capacity liters litres gallons cubic tank box cylinder pile",
  requirement: "ar",
  permission: { kind: "camera", reason: "Handspan looks through the camera to find surfaces and measure a volume." },
  guide: {
    steps: [
      "Choose Box, Cylinder or Irregular.",
      "Mark the base: two edges, a diameter or an outline.",
      "Aim at the top for the height. An irregular shape takes several heights and uses their mean.",
    ],
    tips: ["Heights follow a line straight up from the base, so the top needs no surface.", TYPED_LENGTH_TIP],
    limits: ["This is the outside volume. An irregular volume is an estimate.", AR_ACCURACY_LIMIT],
  },
};
