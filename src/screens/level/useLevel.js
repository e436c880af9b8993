import { useState } from "react";
import { createStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { createLevelMeter, LEVEL_SAMPLE_RATE_HZ } from "../../core/sensors/createLevelMeter";
import { computeLevelReading } from "../../core/sensors/levelReading";
import { createRateLimiter } from "../../core/sensors/samples";
import { useHaptics } from "../../hooks/useHaptics";
import { useSensor } from "../../hooks/useSensor";
import { useSettings, useUpdateSettings } from "../../hooks/useSettings";

const READING_INTERVAL_MS = 67;

/**
 * Runs the level without re-rendering the caller. `levelStore` holds {reading, livePose, timestampMs}, all null at
 * first. While `isHeld`, `reading` stays fixed and `livePose` keeps following the phone.
 */
export function useLevel({ isMuted }) {
  const offsets = useSettings(
    useShallow(({ levelZeroOffsetDeg, levelBiasDeg }) => ({ levelZeroOffsetDeg, levelBiasDeg })),
  );
  const updateSettings = useUpdateSettings();
  const playHaptic = useHaptics();
  const [meter] = useState(createLevelMeter);
  const [isReadingDue] = useState(() => createRateLimiter(READING_INTERVAL_MS));
  const [levelStore] = useState(() => createStore(() => ({ reading: null, livePose: null, timestampMs: null })));
  const [heldPose, setHeldPose] = useState(null);

  const sensor = useSensor("accelerometer", LEVEL_SAMPLE_RATE_HZ, (sample) => {
    meter.addSample(sample);
    const livePose = meter.getPose();
    if (!livePose || !isReadingDue(sample.t)) return;

    const wasLevel = levelStore.getState().reading?.isLevel;
    const reading = computeLevelReading(heldPose ?? livePose, offsets, wasLevel);
    if (reading.isLevel && !wasLevel && !isMuted) playHaptic("success");
    levelStore.setState({ reading, livePose, timestampMs: sample.t });
  });

  const capturePose = () => heldPose ?? meter.getPoseBeforeTap();

  function toggleHold() {
    playHaptic("select");
    setHeldPose(heldPose ? null : capturePose());
  }

  function setZero() {
    const { orientation, tiltDeg } = capturePose();
    playHaptic("select");
    updateSettings({ levelZeroOffsetDeg: { ...offsets.levelZeroOffsetDeg, [orientation]: tiltDeg } });
  }

  function resetZero() {
    const { [capturePose().orientation]: removedZeroDeg, ...levelZeroOffsetDeg } = offsets.levelZeroOffsetDeg;
    playHaptic("select");
    updateSettings({ levelZeroOffsetDeg });
  }

  return {
    ...sensor,
    levelStore,
    isHeld: heldPose !== null,
    captureReading: () => computeLevelReading(capturePose(), offsets),
    toggleHold,
    setZero,
    resetZero,
  };
}
