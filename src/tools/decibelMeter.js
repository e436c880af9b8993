export const DECIBEL_METER_TOOL = {
  id: "decibelMeter",
  summary: "Sound level",
  keywords: "noise loudness db spl microphone",
  permission: { kind: "microphone", reason: "The decibel meter listens to the room to work out how loud it is." },
  guide: {
    steps: ["Point the microphone at the sound."],
    tips: ["Keep your fingers off the microphone."],
    limits: ["This is not a certified sound level meter."],
  },
};
