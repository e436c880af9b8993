import { useEffect, useState } from "react";
import { useServices } from "./useServices";

const AVAILABILITY_CHECKS = {
  ar: (services) => services.arSession.isSupported(),
  depthScanner: (services) => services.device.hasDepthScanner(),
  camera: (services) => services.device.hasCamera(),
  accelerometer: (services) => services.sensors.isAvailable("accelerometer"),
  barometer: (services) => services.sensors.isAvailable("barometer"),
  light: (services) => services.sensors.isAvailable("light"),
  magnetometer: (services) => services.sensors.isAvailable("magnetometer"),
};

/**
 * Returns {status, retryCheck} for a tool's hardware `requirement`, which may be undefined.
 * `status` is "checking", "available", "unavailable" or "failed".
 */
export function useAvailability(requirement) {
  const services = useServices();
  const [status, setStatus] = useState(requirement ? "checking" : "available");

  useEffect(() => {
    if (status !== "checking") return;
    AVAILABILITY_CHECKS[requirement](services).then(
      (isAvailable) => setStatus(isAvailable ? "available" : "unavailable"),
      () => setStatus("failed"),
    );
  }, [services, requirement, status]);

  return { status, retryCheck: () => setStatus("checking") };
}
