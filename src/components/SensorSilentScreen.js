import { useEffect, useState } from "react";
import { ToolStateScreen } from "./ToolStateScreen";

const RETRY_DURATION_MS = 2000;

const MESSAGES_BY_KIND = {
  accelerometer: "The motion sensor isn't sending readings. Try again, and restart the phone if it keeps happening.",
  magnetometer:
    "The magnetic field sensor isn't sending readings. Move the phone in a figure eight, away from magnets, to wake it.",
  barometer: "The air pressure sensor isn't sending readings. Try again, and restart the phone if it keeps happening.",
  light: "The light sensor isn't sending readings. Uncover the top of the screen and try again.",
};

/**
 * The state for a SensorKind whose stream has gone silent. It stays during a retry, so no stale reading reappears.
 * `extraActions` are Button props for what the tool can do without the sensor.
 */
export function SensorSilentScreen({ kind, onRetry, extraActions = [] }) {
  const [isRetrying, setIsRetrying] = useState(false);

  useEffect(() => {
    if (!isRetrying) return undefined;
    const timer = setTimeout(() => setIsRetrying(false), RETRY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isRetrying]);

  function handleRetry() {
    setIsRetrying(true);
    onRetry();
  }

  return (
    <ToolStateScreen
      icon="pulse-outline"
      title="No signal from the sensor"
      message={MESSAGES_BY_KIND[kind]}
      actions={[{ label: "Retry", isBusy: isRetrying, onPress: handleRetry }, ...extraActions]}
    />
  );
}
