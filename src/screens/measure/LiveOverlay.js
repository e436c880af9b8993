import { useMemo } from "react";
import { useStore } from "zustand";
import { createScene } from "../../core/measure/createScene";
import { useFormatOptions } from "../../hooks/useSettings";
import { MeasureOverlay } from "./MeasureOverlay";

export function LiveOverlay({ aimStore, poseValue, hasReticle }) {
  const { hit, point, isSnapped, livePoint, trace, measurement } = useStore(aimStore);
  const formatOptions = useFormatOptions();
  const scene = useMemo(
    () => createScene({ shape: measurement.shape, points: trace.points, livePoint, formatOptions }),
    [measurement, trace, livePoint, formatOptions],
  );
  const reticle = {
    normal: hit?.normal ?? null,
    snapPoint: isSnapped ? point : null,
    isOnTarget: Boolean(hit ?? point),
  };

  return <MeasureOverlay scene={scene} poseValue={poseValue} reticle={hasReticle ? reticle : null} />;
}
