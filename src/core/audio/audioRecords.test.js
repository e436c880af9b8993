import { createSoundSessionFields, createToneFields } from "./audioRecords";

test("records the calibration and an overload with a session", () => {
  const reading = { minDb: 50, averageDb: 87, maxDb: 110 };
  const state = { reading, startedAt: 0, elapsedMs: 90000, measuredMs: 60000, wasOverloaded: true };

  const { details } = createSoundSessionFields(state, { samples: [], weighting: "C", adjustmentDb: -1.5 });

  expect(details).toEqual([
    { label: "Duration", text: "1:00" },
    { label: "Calibration", text: "−1.5 dB" },
    { label: "Overload", text: "True levels were higher" },
  ]);
});

test("records no frequency for sound without a tone", () => {
  expect(createToneFields(null)).toEqual({ values: [], details: [{ label: "Peak", text: "No clear tone" }] });
});
