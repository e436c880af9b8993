export const OBJECT_COUNTER_TOOL = {
  id: "objectCounter",
  summary: "Count things in a photo",
  keywords: "count coins pills screws inventory tally",
  permission: {
    kind: "camera",
    reason: "The object counter takes a photo and counts the objects in it.",
    skipLabel: "Choose a photo instead",
  },
  guide: {
    steps: [
      "Spread the objects on a plain background.",
      "Take a photo from above, or choose one.",
      "Tap the photo to add or remove a mark.",
    ],
    tips: ["Use a background that contrasts with the objects."],
    limits: ["Stacked or overlapping objects can be counted as one."],
  },
};
