export const HEART_RATE_TOOL = {
  id: "heartRate",
  summary: "Pulse from your fingertip",
  keywords: "pulse bpm heartbeat",
  requirement: "camera",
  permission: { kind: "camera", reason: "The camera sees the tiny color changes in your fingertip with each beat." },
  guide: {
    steps: [
      "Cover the rear lens and flash with a fingertip. With several lenses, find the one that turns the circle red.",
      "Hold still for 15 seconds. The countdown starts again if your finger lifts.",
      "Save the result, or take a new reading.",
    ],
    tips: [
      "Rest your finger lightly. Pressing hard hides the pulse.",
      "For your resting rate, sit quietly for five minutes first.",
      "The flash can get warm. If it feels hot, lift your finger.",
    ],
    limits: [
      "This is not a medical device. It can't detect any heart condition.",
      "It reads from 40 to 200 beats per minute, and gives no number when the beats are unclear or very uneven.",
    ],
  },
};
