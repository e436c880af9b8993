export const UNIT_CONVERTER_TOOL = {
  id: "unitConverter",
  summary: "Hundreds of units",
  keywords: "convert conversion length weight temperature speed metric imperial",
  guide: {
    steps: ["Choose a category and two units.", "Type a value."],
    tips: ["Tap the result to copy it."],
    limits: ["Values have at most 15 significant digits."],
  },
};
