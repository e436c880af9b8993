export const UNIT_CONVERTER_TOOL = {
  id: "unitConverter",
  summary: "Hundreds of units",
  keywords: "convert conversion length weight temperature speed metric imperial cooking fuel torque celsius fahrenheit",
  guide: {
    steps: [
      "Choose a category, or tap All to see every one.",
      "Tap a unit's name to change it. Search finds units in any category.",
      "Type a value, and tap the result to copy it.",
    ],
    tips: [
      `Type fractions as 3/4 or 1 1/2, feet and inches as 5' 10", and a pace as 4:30.`,
      "Tap a row under Also equals to convert to that unit.",
      "Settings has the number of decimal places. More digits appear under the result.",
    ],
    limits: [
      "Values have at most 15 significant digits.",
      "US, imperial and metric gallons, cups and tons differ, so check the unit's name.",
      "There are no currencies, because exchange rates need a connection.",
    ],
  },
};
