import { createMetalDetector } from "./createMetalDetector";

const SAMPLE_INTERVAL_MS = 25;
const STEP_SAMPLE_COUNT = 50;

function replaySamples(storedBaselineUT, vectors) {
  const detector = createMetalDetector(storedBaselineUT);
  vectors.forEach((v, index) => detector.addSample({ t: index * SAMPLE_INTERVAL_MS, v }));
  return detector;
}

function repeatField(fieldUT, sampleCount = STEP_SAMPLE_COUNT) {
  return Array(sampleCount).fill({ x: 0, y: fieldUT, z: 0 });
}

/** Returns a detector that has read each of `fieldsUT` for 1.25 s. */
function replayFields(storedBaselineUT, fieldsUT) {
  return replaySamples(
    storedBaselineUT,
    fieldsUT.flatMap((fieldUT) => repeatField(fieldUT)),
  );
}

test("the field is the magnitude of the vector", () => {
  const detector = replaySamples(null, Array(STEP_SAMPLE_COUNT).fill({ x: 20, y: -30, z: 60 }));

  expect(detector.getReading().fieldUT).toBe(70);
});

test("has no reading during the first second", () => {
  expect(replaySamples(50, repeatField(50, 40)).getReading()).toBeNull();
});

test.each([
  [180, 195, "weak"],
  [180, 201, "alert"],
  [50, 25, "alert"],
  [50, 70, "alert"],
  [50, 69.9, "weak"],
  [50, 57, "none"],
])("with a baseline of %d µT, %d µT is the signal %s", (baselineUT, fieldUT, expectedSignal) => {
  expect(replayFields(baselineUT, [baselineUT, fieldUT]).getReading().signal).toBe(expectedSignal);
});

test.each([
  ["none is stored", null, 48],
  ["the stored one is near", 55, 55],
  ["the stored one would alert", 180, 48],
])("selects the baseline for 48 µT when %s", (_, storedBaselineUT, expectedBaselineUT) => {
  expect(replayFields(storedBaselineUT, [48]).getReading().baselineUT).toBe(expectedBaselineUT);
});

test.each([
  [69, "alert"],
  [67, "weak"],
])("after an alert over 50 µT, %d µT is the signal %s", (fieldUT, expectedSignal) => {
  expect(replayFields(50, [50, 75, fieldUT]).getReading().signal).toBe(expectedSignal);
});

test("ignores a spike of one sample", () => {
  expect(replaySamples(50, [...repeatField(50), ...repeatField(300, 1)]).getReading().signal).toBe("none");
});

test("the peak is the largest change in either direction", () => {
  expect(replayFields(50, [50, 60, 20, 50]).getReading().peakChangeUT).toBe(-30);
});

test("calibrating restarts from the present field", () => {
  const detector = replayFields(50, [50, 180]);

  detector.calibrateBaseline();

  expect(detector.getReading()).toEqual({
    fieldUT: 180,
    baselineUT: 180,
    changeUT: 0,
    peakChangeUT: 0,
    signal: "none",
  });
});
