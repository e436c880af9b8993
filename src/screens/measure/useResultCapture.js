import { useEffect, useState } from "react";
import { isTraceComplete } from "../../core/measure/trace";
import { useServices } from "../../hooks/useServices";

/**
 * Captures the camera image and its pose when `trace` becomes a result, because the phone is lowered by the time of
 * Save. Returns `getCapture()`, which resolves to {uri, pose} for the current trace. `uri` is null if that failed.
 */
export function useResultCapture(trace, poseRef) {
  const { arSession } = useServices();
  // Keyed by the points array, which a typed length leaves unchanged and Undo restores.
  const [capturesByPoints] = useState(() => new WeakMap());

  useEffect(() => {
    if (!isTraceComplete(trace) || capturesByPoints.has(trace.points)) return;
    const pose = poseRef.current;
    capturesByPoints.set(
      trace.points,
      arSession.captureSnapshot().then((uri) => ({ uri, pose })),
    );
  }, [arSession, capturesByPoints, poseRef, trace]);

  return () => capturesByPoints.get(trace.points);
}
