export const METAL_DETECTOR_TOOL = {
  id: "metalDetector",
  summary: "Find iron and steel",
  keywords: "magnet magnetometer stud nail rebar",
  requirement: "magnetometer",
  permission: {
    kind: "motion",
    reason: "The metal detector reads the magnetic field sensor to notice iron and steel.",
  },
  guide: {
    steps: ["Hold the phone away from metal and tap Calibrate.", "Move it slowly over the surface."],
    tips: ["Remove a magnetic case first."],
    limits: ["It finds iron and steel, not copper, aluminum or gold."],
  },
};
