import { useState } from "react";
import { classifyCondition, computeRelativeAltitude, computeSeaLevelPressure } from "../../core/sensors/atmosphere";
import {
  createAltimeter,
  PRESSURE_READING_INTERVAL_MS,
  PRESSURE_SAMPLE_RATE_HZ,
} from "../../core/sensors/createAltimeter";
import { computePressureTrend } from "../../core/sensors/pressureHistory";
import { appendSample, createRateLimiter } from "../../core/sensors/samples";
import { useHaptics } from "../../hooks/useHaptics";
import { useSensor } from "../../hooks/useSensor";
import { useSettings, useUpdateSettings } from "../../hooks/useSettings";
import { usePressureHistory } from "./usePressureHistory";

export const ALTITUDE_TRACE_DURATION_MS = 60000;

/**
 * Runs the barometer. `reading` is null at first, and then the altimeter's reading with `elevationM`,
 * `seaLevelPressureHpa`, `condition`, `trend` and `altitudeTrace`.
 */
export function useBarometer() {
  const elevationM = useSettings((settings) => settings.elevationM);
  const updateSettings = useUpdateSettings();
  const playHaptic = useHaptics();
  const { history, hasWriteFailed, recordSample } = usePressureHistory();
  const [altimeter] = useState(createAltimeter);
  const [isReadingDue] = useState(() => createRateLimiter(PRESSURE_READING_INTERVAL_MS));
  const [altimeterReading, setAltimeterReading] = useState(null);
  const [recentSamples, setRecentSamples] = useState([]);

  const sensor = useSensor("barometer", PRESSURE_SAMPLE_RATE_HZ, ({ v }) => {
    // The history spans sleep and restarts, which the sensor's own clock does not count.
    const t = Date.now();
    altimeter.addSample({ t, v });
    if (!isReadingDue(t)) return;

    const nextReading = altimeter.getReading();
    const sample = { t, v: nextReading.pressureHpa };
    setAltimeterReading(nextReading);
    setRecentSamples((samples) => appendSample(samples, sample, ALTITUDE_TRACE_DURATION_MS));
    recordSample(sample);
  });

  function setZero() {
    playHaptic("select");
    altimeter.setZero();
    setAltimeterReading(altimeter.getReading());
  }

  async function setElevation(nextElevationM) {
    const isStored = await updateSettings({ elevationM: nextElevationM });
    if (isStored) altimeter.resetStation();
    return isStored;
  }

  const reading = altimeterReading && extendReading(altimeterReading, { elevationM, history, recentSamples });
  return { ...sensor, reading, hasWriteFailed, setZero, setElevation };
}

function extendReading(altimeterReading, { elevationM, history, recentSamples }) {
  const { timestampMs, pressureHpa, stationPressureHpa, zeroPressureHpa } = altimeterReading;
  return {
    ...altimeterReading,
    elevationM,
    seaLevelPressureHpa: computeSeaLevelPressure(stationPressureHpa, elevationM ?? 0),
    condition: classifyCondition(stationPressureHpa, elevationM),
    trend: computePressureTrend(history, { t: timestampMs, v: pressureHpa }),
    altitudeTrace: recentSamples.map(({ t, v }) => ({ t, v: computeRelativeAltitude(v, zeroPressureHpa) })),
  };
}
