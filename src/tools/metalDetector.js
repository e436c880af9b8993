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
    steps: [
      "Hold the phone away from metal and tap Calibrate.",
      "Slide it slowly over the surface, as close as you can.",
      "A change of 20 µT, up or down, raises the alert. The metal is where the trace peaks.",
    ],
    tips: [
      "The sensor is usually near the top of the phone. Pass a steel screw over the back to find it.",
      "A small screw may show only as Possible metal. A vertical row of them marks a stud.",
      "Remove a magnetic case or mount first, and calibrate again in each room.",
    ],
    limits: [
      "It finds iron and steel at close range, not copper, aluminum or gold.",
      "It can miss wires and pipes, so it can't tell you that a spot is safe to drill.",
    ],
  },
};
