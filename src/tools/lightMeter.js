export const LIGHT_METER_TOOL = {
  id: "lightMeter",
  summary: "Lux and exposure",
  keywords: "brightness foot-candles ev photography shutter iso illuminance",
  requirement: "camera",
  permission: { kind: "camera", reason: "The light meter works out brightness from the camera's exposure." },
  guide: {
    steps: ["Aim the camera at the lit surface."],
    tips: ["A gray card gives the most reliable reading."],
    limits: ["The reading is an estimate."],
  },
};
