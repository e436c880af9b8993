import { useEffect, useRef, useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { createStore } from "zustand";
import { computeDistance } from "../../core/geometry/vector";
import { appendAimSample, computeSteadyHit, resolveAim } from "../../core/measure/aim";
import { canAddPoint } from "../../core/measure/measureState";
import { measureTrace } from "../../core/measure/trace";
import { useHaptics } from "../../hooks/useHaptics";
import { useServices } from "../../hooks/useServices";

// A live line shorter than this would only cover the last point with its label.
const MIN_LIVE_LENGTH_M = 0.015;
const NO_AIM = { hit: null, point: null, isSnapped: false };

/**
 * Follows the center of the view without re-rendering the caller. Returns:
 * - `aimStore`: {hit, point, isSnapped, livePoint, trace, measurement}, updated at the hit rate. `measurement` is
 *   that of `trace` with `livePoint` added.
 * - `poseValue` and `poseRef`: the latest CameraPose, for the UI thread and the JavaScript thread.
 * - `resolveNextPoint()`: resolves to the point that Add Point places, or null.
 */
export function useAim(state) {
  const { arSession } = useServices();
  const playHaptic = useHaptics();
  const { trace } = state;
  const isAiming = canAddPoint(state);
  const [aimStore] = useState(() => createStore(() => createAimState(trace, NO_AIM)));
  const poseValue = useSharedValue(null);
  const poseRef = useRef(null);
  const samplesRef = useRef([]);

  useEffect(
    () =>
      arSession.onCameraPose((pose) => {
        poseRef.current = pose;
        poseValue.set(pose);
      }),
    [arSession, poseValue],
  );

  useEffect(() => {
    aimStore.setState(({ hit }) => createAimState(trace, { ...NO_AIM, hit }));
    if (!isAiming) return undefined;

    return arSession.onCenterHit((rawHit) => {
      const aim = sampleAim({ trace, rawHit, pose: poseRef.current, samplesRef });
      const previousAim = aimStore.getState();
      if (aim.isSnapped && !previousAim.isSnapped) playHaptic("snap");
      if (!isSamePoint(aim.point, previousAim.point) || !isSamePoint(aim.hit, previousAim.hit)) {
        aimStore.setState(createAimState(trace, aim));
      }
    });
  }, [arSession, aimStore, trace, isAiming, playHaptic]);

  async function resolveNextPoint() {
    const pose = poseRef.current;
    if (!pose) return null;
    const rawHit = await arSession.hitTest(pose.principalPoint.x, pose.principalPoint.y);
    // A request that times out returns no hit, although the reticle may be showing one.
    return sampleAim({ trace, rawHit: rawHit ?? samplesRef.current.at(-1)?.hit ?? null, pose, samplesRef }).point;
  }

  return { aimStore, poseValue, poseRef, resolveNextPoint };
}

function sampleAim({ trace, rawHit, pose, samplesRef }) {
  samplesRef.current = appendAimSample(samplesRef.current, { hit: rawHit, pose, timestampMs: Date.now() });
  const hit = computeSteadyHit(samplesRef.current);
  return { hit, ...resolveAim(trace, hit, pose) };
}

function createAimState(trace, aim) {
  const lastPoint = trace.points.at(-1);
  const isClosingOutline = aim.isSnapped && trace.mode.hasOutline;
  const isLive =
    aim.point && lastPoint && !isClosingOutline && computeDistance(lastPoint, aim.point) >= MIN_LIVE_LENGTH_M;
  const livePoint = isLive ? aim.point : null;
  return { ...aim, livePoint, trace, measurement: measureTrace(trace, livePoint) };
}

function isSamePoint(a, b) {
  return a && b ? computeDistance(a, b) === 0 : a === b;
}
