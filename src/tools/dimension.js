import { AR_ACCURACY_LIMIT, TYPED_LENGTH_TIP } from "./arGuideText";

export const DIMENSION_TOOL = {
  id: "dimension",
  summary: "Width, depth and height",
  keywords: "size furniture object parcel package 3d box",
  requirement: "ar",
  permission: {
    kind: "camera",
    reason: "Handspan looks through the camera to find surfaces and measure an object's size.",
  },
  guide: {
    steps: [
      "Add a point at a bottom corner, then one along the front edge for the width.",
      "Aim at the back edge for the depth.",
      "Aim at the top for the height.",
    ],
    tips: [
      "The height follows a line straight up from the last corner, so the top needs no surface.",
      TYPED_LENGTH_TIP,
    ],
    limits: [AR_ACCURACY_LIMIT],
  },
};
