import { useCallback, useEffect, useState } from "react";
import { buildFloorPlan } from "../../core/floorPlan/buildFloorPlan";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useHaptics } from "../../hooks/useHaptics";
import { useIsActive } from "../../hooks/useIsActive";
import { useServices } from "../../hooks/useServices";

const MIN_WALL_COUNT = 3;

/**
 * Runs one scan from mount. Returns {phase, finishScan}, where `phase` is "starting", "scanning" or "processing".
 * Once the camera is released, the stable callback `onEnd` receives {plan}, or {problem} with "tooFewWalls",
 * "interrupted", "scanFailed" or "processingFailed".
 */
export function useRoomScan(onEnd) {
  const { roomScanner } = useServices();
  const isActive = useIsActive();
  const playHaptic = useHaptics();
  const [phase, setPhase] = useState("starting");
  const endScan = useCallback((outcome) => roomScanner.stopScan().then(() => onEnd(outcome)), [roomScanner, onEnd]);

  async function buildPlan() {
    setPhase("processing");
    const plan = buildFloorPlan(await roomScanner.finishScan());
    const hasTooFewWalls = plan.areaSource === "none" && plan.walls.length < MIN_WALL_COUNT;
    playHaptic(plan.isClosed ? "success" : "warning");
    await endScan(hasTooFewWalls ? { problem: "tooFewWalls" } : { plan });
  }

  const [finishScan] = useAsyncAction(buildPlan, () => endScan({ problem: "processingFailed" }));

  useEffect(() => {
    const handleError = () => endScan({ problem: "scanFailed" });
    const unsubscribe = roomScanner.onError(handleError);
    roomScanner.startScan().then(() => setPhase("scanning"), handleError);
    return () => {
      unsubscribe();
      roomScanner.stopScan();
    };
  }, [roomScanner, endScan]);

  useEffect(() => {
    // Processing uses no camera, so it continues in the background.
    if (!isActive && phase !== "processing") endScan({ problem: "interrupted" });
  }, [isActive, phase, endScan]);

  return { phase, finishScan };
}
