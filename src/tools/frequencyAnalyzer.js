export const FREQUENCY_ANALYZER_TOOL = {
  id: "frequencyAnalyzer",
  summary: "Spectrogram and pitch",
  keywords: "spectrum tuner note hz hum fft sound",
  permission: {
    kind: "microphone",
    reason: "The frequency analyzer listens to show which frequencies a sound contains.",
  },
  guide: {
    steps: [
      "Hold the phone near the sound. Peak is its strongest tone, with the nearest note beside it.",
      "Read the picture from low frequencies on the left to high on the right. Brighter is louder, and the newest sound is at the top.",
      "Tap Pause to study the last 10 seconds, or Save to keep them.",
    ],
    tips: [
      "To tune an instrument, go by the Fundamental. The peak is often an overtone.",
      "100 cents make a semitone, with A4 at 440 Hz. The dot turns green within 5 cents.",
      "A steady line at 50, 60, 100 or 120 Hz is usually electrical hum.",
    ],
    limits: [
      "Phone microphones are weak below about 100 Hz and above 15 kHz.",
      "Play one note at a time. Tones less than about 12 Hz apart merge into one.",
    ],
  },
};
