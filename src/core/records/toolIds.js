export const TOOL_IDS = [
  "distance",
  "dimension",
  "area",
  "angle",
  "volume",
  "circumference",
  "roomScanner",
  "objectCounter",
  "colorPicker",
  "magnifier",
  "heartRate",
  "decibelMeter",
  "metalDetector",
  "barometer",
  "lightMeter",
  "level",
  "unitConverter",
  "frequencyAnalyzer",
];

/** Returns the title that users see: "roomScanner" is "Room scanner". */
export function getToolTitle(toolId) {
  const words = toolId.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return words[0].toUpperCase() + words.slice(1);
}
