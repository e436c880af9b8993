export const FREQUENCY_ANALYZER_TOOL = {
  id: "frequencyAnalyzer",
  summary: "Spectrogram and pitch",
  keywords: "spectrum tuner note hz hum fft sound",
  permission: {
    kind: "microphone",
    reason: "The frequency analyzer listens to show which frequencies a sound contains.",
  },
  guide: {
    steps: ["Play or point at a sound."],
    tips: ["Pause to study the picture."],
    limits: ["Phone microphones are weak at very low frequencies."],
  },
};
