import { createAltimeter } from "./createAltimeter";

/** Returns an altimeter that has read a linear change in pressure at 1 Hz. */
function replayRamp(startHpa, endHpa, durationS) {
  const altimeter = createAltimeter();
  for (let elapsedS = 0; elapsedS <= durationS; elapsedS++) {
    altimeter.addSample({ t: elapsedS * 1000, v: startHpa + ((endHpa - startHpa) * elapsedS) / durationS });
  }
  return altimeter;
}

test("1013.25 to 1008.25 hPa in 60 s is a climb of 41.7 m", () => {
  expect(replayRamp(1013.25, 1008.25, 60).getReading().relativeAltitudeM).toBeCloseTo(41.7, 1);
});

test("a climb leaves the station pressure unchanged", () => {
  expect(replayRamp(1022, 1012, 150).getReading().stationPressureHpa).toBeCloseTo(1022);
});

test("weather changes the station pressure", () => {
  expect(replayRamp(1022, 1019, 3600).getReading().stationPressureHpa).toBeCloseTo(1019);
});

test("resetStation moves the station to the current altitude", () => {
  const altimeter = replayRamp(1022, 1012, 150);

  altimeter.resetStation();

  expect(altimeter.getReading().stationPressureHpa).toBeCloseTo(1012);
});

test("setZero makes the current altitude 0", () => {
  const altimeter = replayRamp(1013, 1010, 30);

  altimeter.setZero();

  expect(altimeter.getReading().relativeAltitudeM).toBe(0);
});

test("smooths ±0.03 hPa of noise at 20 Hz", () => {
  const altimeter = createAltimeter();

  for (let index = 0; index < 40; index++) altimeter.addSample({ t: index * 50, v: index % 2 ? 1000.03 : 999.97 });

  expect(altimeter.getReading().pressureHpa).toBeCloseTo(1000);
});
