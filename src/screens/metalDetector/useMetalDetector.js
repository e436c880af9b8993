import { useState } from "react";
import { createStore } from "zustand";
import { createMetalDetector, METAL_SAMPLE_RATE_HZ } from "../../core/sensors/createMetalDetector";
import { appendSample, createRateLimiter } from "../../core/sensors/samples";
import { useHaptics } from "../../hooks/useHaptics";
import { useSensor } from "../../hooks/useSensor";
import { useSettings, useUpdateSettings } from "../../hooks/useSettings";
import { useToast } from "../../hooks/useToast";

export const TRACE_DURATION_MS = 10000;

const READING_INTERVAL_MS = 70;
// The vibration motor disturbs the field, and would otherwise trigger itself.
const VIBRATION_COOLDOWN_MS = 1000;

/** Runs the detector without re-rendering the caller. `metalStore` holds {reading, trace}; `reading` is null at first. */
export function useMetalDetector() {
  const storedBaselineUT = useSettings((settings) => settings.metalBaselineUT);
  const isVibrationOn = useSettings((settings) => settings.metalVibration);
  const updateSettings = useUpdateSettings();
  const playHaptic = useHaptics();
  const showToast = useToast();
  const [detector] = useState(() => createMetalDetector(storedBaselineUT));
  const [isReadingDue] = useState(() => createRateLimiter(READING_INTERVAL_MS));
  const [isVibrationDue] = useState(() => createRateLimiter(VIBRATION_COOLDOWN_MS));
  const [metalStore] = useState(() => createStore(() => ({ reading: null, trace: [] })));

  const sensor = useSensor("magnetometer", METAL_SAMPLE_RATE_HZ, (sample) => {
    detector.addSample(sample);
    const reading = detector.getReading();
    if (!reading || !isReadingDue(sample.t)) return;

    const { reading: previousReading, trace } = metalStore.getState();
    const isNewAlert = reading.signal === "alert" && previousReading?.signal !== "alert";
    if (isNewAlert && isVibrationOn && isVibrationDue(sample.t)) playHaptic("warning");
    metalStore.setState({
      reading,
      trace: appendSample(trace, { t: sample.t, v: reading.fieldUT }, TRACE_DURATION_MS),
    });
  });

  async function calibrateBaseline() {
    const isStored = await updateSettings({ metalBaselineUT: detector.calibrateBaseline() });
    if (isStored) showToast({ message: "Baseline set", tone: "success" });
  }

  return {
    ...sensor,
    metalStore,
    isVibrationOn,
    setVibration: (metalVibration) => updateSettings({ metalVibration }),
    calibrateBaseline,
  };
}
