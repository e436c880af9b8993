import { useEffect, useRef } from "react";
import { useHaptics } from "../../hooks/useHaptics";

const NOTICE_DURATION_MS = 4000;

/** Plays a haptic for each placed point and each notice, and dismisses a notice once it has been read. */
export function useMeasureFeedback({ trace, notice, tracking }, dispatch) {
  const playHaptic = useHaptics();
  const pointCount = trace.points.length;
  const previousPointCountRef = useRef(pointCount);
  // The tracking hint takes the notice's line until tracking is normal.
  const visibleNotice = tracking.state === "normal" ? notice : null;

  useEffect(() => {
    if (pointCount > previousPointCountRef.current) playHaptic("impact");
    previousPointCountRef.current = pointCount;
  }, [pointCount, playHaptic]);

  useEffect(() => {
    if (!visibleNotice) return undefined;
    playHaptic("warning");
    const timer = setTimeout(() => dispatch({ type: "dismissNotice" }), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [visibleNotice, dispatch, playHaptic]);
}
