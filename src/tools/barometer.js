export const BAROMETER_TOOL = {
  id: "barometer",
  summary: "Pressure and altitude",
  keywords: "weather altimeter elevation hpa inhg",
  requirement: "barometer",
  permission: {
    kind: "barometer",
    reason: "The barometer reads the air pressure sensor to track weather and changes in height.",
  },
  guide: {
    steps: ["Read the air pressure."],
    tips: ["Set your elevation for the right weather condition."],
    limits: ["The trend is collected only while this screen is open."],
  },
};
