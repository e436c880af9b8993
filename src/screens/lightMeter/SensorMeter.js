import { useEffect, useRef, useState } from "react";
import { IconWell } from "../../components/IconWell";
import { SensorSilentScreen } from "../../components/SensorSilentScreen";
import { useIsActive } from "../../hooks/useIsActive";
import { useSensor } from "../../hooks/useSensor";
import { LightInstrument } from "./LightInstrument";
import { SOURCE_TEXTS } from "./lightText";

const UPDATE_RATE_HZ = 4;

/** A LightInstrument that reads incident light from the ambient light sensor. */
export function SensorMeter(instrumentProps) {
  const { illuminanceLx, isSilent, restartSensor } = useAmbientLight();
  if (isSilent) {
    return <SensorSilentScreen kind="light" onRetry={restartSensor} extraActions={instrumentProps.switchActions} />;
  }

  const source = {
    id: "sensor",
    ...SOURCE_TEXTS.sensor,
    thumbnail: <IconWell name="lightMeter" size={52} />,
    uncalibratedLx: illuminanceLx,
  };
  return <LightInstrument {...instrumentProps} source={source} />;
}

function useAmbientLight() {
  const isActive = useIsActive();
  const latestLxRef = useRef(null);
  const [illuminanceLx, setIlluminanceLx] = useState(null);
  const sensor = useSensor("light", UPDATE_RATE_HZ, ({ v }) => {
    latestLxRef.current = Math.max(v, 0);
  });

  // The sensor reports each change once, at any rate. A rate limiter could drop the last change, so a timer reads it.
  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setInterval(() => setIlluminanceLx(latestLxRef.current), 1000 / UPDATE_RATE_HZ);
    return () => {
      clearInterval(timer);
      latestLxRef.current = null;
      setIlluminanceLx(null);
    };
  }, [isActive]);

  return { ...sensor, illuminanceLx };
}
