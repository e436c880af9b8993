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
      "Spread the objects in one layer on a plain surface.",
      "From straight above, fit them inside the corners and tap Count. Or choose a photo from your library.",
      "Check the numbers. Tap a mark to remove it, or tap a missed object to add one.",
    ],
    tips: [
      "Use soft light and a background that contrasts with the objects.",
      "Raise Sensitivity for faint or tightly packed objects. Raise Minimum size to ignore crumbs.",
      "Pinch to zoom in. Your corrections stay when you move a slider.",
    ],
    limits: [
      "Stacked or overlapping objects can be counted as one. Remove that mark, then tap each object.",
      "Patterned surfaces and clear objects need more corrections.",
    ],
  },
};
