export const HEART_RATE_TOOL = {
  id: "heartRate",
  summary: "Pulse from your fingertip",
  keywords: "pulse bpm heartbeat",
  requirement: "camera",
  permission: { kind: "camera", reason: "The camera sees the tiny color changes in your fingertip with each beat." },
  guide: {
    steps: ["Cover the lens and flash with a fingertip.", "Hold still for 15 seconds."],
    tips: ["Rest your finger lightly. Pressing hard hides the pulse."],
    limits: ["This is not a medical device."],
  },
};
