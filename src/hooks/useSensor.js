import { useEffect, useEffectEvent, useState } from "react";
import { useIsActive } from "./useIsActive";
import { useServices } from "./useServices";

const WATCHDOG_INTERVAL_MS = 500;
// The iOS barometer reports about once a second, whatever rate is requested.
const SILENCE_TIMEOUTS_MS = { accelerometer: 2000, magnetometer: 3000, barometer: 6000, light: 3000 };

/**
 * Calls `onSample` with each SensorSample of `kind` while the screen is active. Returns {isSilent, restartSensor}.
 * `isSilent` is true from a timeout without samples until the next sample; show SensorSilentScreen for it.
 */
export function useSensor(kind, sampleRateHz, onSample) {
  const { sensors } = useServices();
  const isActive = useIsActive();
  const [isSilent, setIsSilent] = useState(false);
  const [restartCount, setRestartCount] = useState(0);
  const handleSample = useEffectEvent(onSample);

  useEffect(() => {
    if (!isActive) return undefined;
    let silenceDurationMs = 0;

    const watchdog = setInterval(() => {
      silenceDurationMs += WATCHDOG_INTERVAL_MS;
      if (silenceDurationMs >= SILENCE_TIMEOUTS_MS[kind]) setIsSilent(true);
    }, WATCHDOG_INTERVAL_MS);

    const unsubscribe = sensors.subscribe(kind, sampleRateHz, (sample) => {
      // The light sensor reports only changes, so after its first sample, silence means steady light.
      if (kind === "light") clearInterval(watchdog);
      silenceDurationMs = 0;
      setIsSilent(false);
      handleSample(sample);
    });

    return () => {
      clearInterval(watchdog);
      unsubscribe();
    };
  }, [sensors, kind, sampleRateHz, isActive, restartCount]);

  return { isSilent, restartSensor: () => setRestartCount((count) => count + 1) };
}
