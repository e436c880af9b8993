import { PixelRatio } from "react-native";
import { computeAngleDeg } from "../../core/geometry/angle";
import { translatePoint } from "../../core/geometry/vector";
import { computeMedian } from "../../core/math/statistics";

const PROBE_RANGE_M = 10;
const PROBE_HEIGHT_M = 5;
const RETAINED_SAMPLE_COUNT = 5;
const MAX_ATTEMPT_COUNT = 90;
const MAX_STEADY_ROTATION_DEG = 0.05;

/**
 * Recovers the focal length and principal point, which Viro does not expose, by having it project two known points.
 * Rotation during a request biases that sample, so the estimate is the median of those with the least rotation.
 */
export function createIntrinsicsEstimator() {
  let samples = [];
  let attemptCount = 0;
  let previousForward = null;
  let intrinsics = null;

  function isConverged() {
    const steadySampleCount = samples.filter(({ rotationDeg }) => rotationDeg <= MAX_STEADY_ROTATION_DEG).length;
    return steadySampleCount === RETAINED_SAMPLE_COUNT || attemptCount >= MAX_ATTEMPT_COUNT;
  }

  async function refineEstimate(sceneNavigator, getPose) {
    if (isConverged()) return;
    const { position, forward, up } = getPose();
    const centerProbe = translatePoint(position, forward, PROBE_RANGE_M);
    const probes = [centerProbe, translatePoint(centerProbe, up, PROBE_HEIGHT_M)];
    const results = await Promise.all(probes.map(({ x, y, z }) => sceneNavigator.project([x, y, z])));
    const [[x, y], [, upperY]] = results.map(({ screenPosition }) => screenPosition.map((px) => px / PixelRatio.get()));

    const focalLengthPt = ((y - upperY) * PROBE_RANGE_M) / PROBE_HEIGHT_M;
    if (!(focalLengthPt > 0)) return;
    attemptCount += 1;
    // A pose event can arrive after the response, so the rotation is measured from the previous request.
    const rotationDeg = previousForward ? computeAngleDeg(previousForward, getPose().forward) : 180;
    previousForward = forward;
    samples = [...samples, { x, y, focalLengthPt, rotationDeg }]
      .sort((a, b) => a.rotationDeg - b.rotationDeg)
      .slice(0, RETAINED_SAMPLE_COUNT);

    const getMedian = (key) => computeMedian(samples.map((sample) => sample[key]));
    intrinsics = {
      focalLengthPt: getMedian("focalLengthPt"),
      principalPoint: { x: getMedian("x"), y: getMedian("y") },
    };
  }

  return { refineEstimate, getIntrinsics: () => intrinsics };
}
