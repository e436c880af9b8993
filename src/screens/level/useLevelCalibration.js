import { useEffect, useEffectEvent, useState } from "react";
import { computeLevelBias, createRestTracker } from "../../core/sensors/levelCalibration";
import { useHaptics } from "../../hooks/useHaptics";
import { useSettings, useUpdateSettings } from "../../hooks/useSettings";

/**
 * Runs the two-position calibration on the poses in `levelStore`. `step` is "first", "second" or "done", which has
 * `biasDeg`. `progress` is null unless a position is being measured. After an `error`, the steps start again.
 */
export function useLevelCalibration(levelStore) {
  const levelBiasDeg = useSettings((settings) => settings.levelBiasDeg);
  const updateSettings = useUpdateSettings();
  const playHaptic = useHaptics();
  const [state, setState] = useState({ step: "first" });
  const [progress, setProgress] = useState(null);
  const isMeasuring = progress !== null;

  async function finishCalibration(secondPose) {
    const { biasDeg, error } = computeLevelBias(state.firstPose, secondPose);
    if (error) {
      playHaptic("warning");
      setState({ step: "first", error });
      return;
    }
    const isStored = await updateSettings({ levelBiasDeg: { ...levelBiasDeg, [secondPose.orientation]: biasDeg } });
    if (!isStored) return;
    playHaptic("success");
    setState({ step: "done", biasDeg });
  }

  const handleMeasuredPose = useEffectEvent((pose) => {
    setProgress(null);
    if (state.step === "second") {
      finishCalibration(pose);
      return;
    }
    playHaptic("impact");
    setState({ step: "second", firstPose: pose });
  });

  useEffect(() => {
    if (!isMeasuring) return undefined;
    const trackRest = createRestTracker();
    const unsubscribe = levelStore.subscribe(({ livePose, timestampMs }) => {
      const restProgress = trackRest(livePose, timestampMs);
      setProgress(restProgress);
      if (restProgress < 1) return;
      unsubscribe();
      handleMeasuredPose(livePose);
    });
    return unsubscribe;
  }, [levelStore, isMeasuring]);

  return {
    ...state,
    progress,
    calibratedOrientations: Object.keys(levelBiasDeg),
    startMeasuring: () => setProgress(0),
    removeCalibration: () => updateSettings({ levelBiasDeg: {} }),
  };
}
