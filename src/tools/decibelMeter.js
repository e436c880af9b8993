export const DECIBEL_METER_TOOL = {
  id: "decibelMeter",
  summary: "Sound level",
  keywords: "noise loudness db dba spl leq microphone",
  permission: { kind: "microphone", reason: "The decibel meter listens to the room to work out how loud it is." },
  guide: {
    steps: [
      "Point the bottom edge of the phone at the sound, with nothing over the microphone.",
      "Tap Reset to start a session, and hold still or put the phone down.",
      "Tap Save session to keep the minimum, average, maximum and chart.",
    ],
    tips: [
      "The average is by sound energy (Leq), as noise limits are, so loud moments count the most.",
      "Hearing is at risk from 85 dB(A) over 8 hours. Every 3 dB more halves that time.",
      "To match a meter you trust, open Weighting and calibration.",
    ],
    limits: [
      "This is not a certified sound level meter. Without calibration, a phone can be off by several dB.",
      "Most phone microphones overload at about 110 dB and can't hear below about 30 dB.",
      "Measuring pauses during a call and while you are in another app.",
    ],
  },
};
