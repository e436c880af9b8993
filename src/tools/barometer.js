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
    steps: [
      "Set your elevation, so that the weather condition is right for where you are.",
      "Check back over a few hours. Rising pressure usually brings better weather, and falling pressure worse.",
      "To measure a height, tap Set zero, then carry the phone up or down.",
    ],
    tips: [
      "Stairs and elevators change the pressure faster than weather does, so they count as altitude and stay out of the trend.",
      "Weather slowly shifts the altitude, so set zero just before you climb.",
    ],
    limits: [
      "The trend is collected only while this screen is open, and is kept for 3 hours.",
      "A few floors' difference between two visits can pass for weather. Check from the same floor.",
      "The condition is a rule of thumb from pressure alone, not a forecast.",
    ],
  },
};
