import { createRandom } from "../../../dev/createRandom";
import { createFlatGravity } from "../../../test/gravity";
import { createLevelMeter } from "./createLevelMeter";

const SAMPLE_INTERVAL_MS = 20;

/** Feeds a meter each [angleDeg, durationMs] of `steps`, and returns it with the angles that it read. */
function replaySteps(steps, noiseDeg = 0) {
  const { nextNormal } = createRandom(7);
  const meter = createLevelMeter();
  const anglesDeg = steps
    .flatMap(([angleDeg, durationMs]) => Array(durationMs / SAMPLE_INTERVAL_MS).fill(angleDeg))
    .flatMap((angleDeg, index) => {
      const gravity = createFlatGravity(angleDeg + noiseDeg * nextNormal(), noiseDeg * nextNormal());
      meter.addSample({ t: index * SAMPLE_INTERVAL_MS, v: gravity });
      return meter.getPose()?.tiltDeg.x ?? [];
    });
  return { meter, anglesDeg };
}

test("has no pose while the filter warms up", () => {
  expect(replaySteps([[1, 200]]).meter.getPose()).toBeNull();
});

test("varies by less than 0.1° at rest with 0.1° of noise", () => {
  const settledAnglesDeg = replaySteps([[1, 10000]], 0.1).anglesDeg.slice(50);

  expect(Math.max(...settledAnglesDeg) - Math.min(...settledAnglesDeg)).toBeLessThan(0.1);
});

test.each([1, 5, 30])("is within 0.05° one second after a step of %d°", (angleDeg) => {
  const { anglesDeg } = replaySteps([
    [0, 3000],
    [angleDeg, 1000],
  ]);

  expect(anglesDeg.at(-1)).toBeCloseTo(angleDeg, 1);
});

test("the pose before a tap ignores a brief rocking", () => {
  const { meter } = replaySteps([
    [1, 2000],
    [3, 160],
  ]);

  expect(meter.getPoseBeforeTap().tiltDeg.x).toBeCloseTo(1, 1);
});

test("the pose before a tap follows a lasting change", () => {
  const { meter } = replaySteps([
    [1, 2000],
    [3, 1000],
  ]);

  expect(meter.getPoseBeforeTap().tiltDeg.x).toBeCloseTo(3, 1);
});
