import { createRandom } from "../createRandom";
import { SENSOR_SIGNALS } from "./sensorSignals";

/**
 * A SensorSource whose signals restart with each subscription. `scenario` options: sensors=missing|silent,
 * lightSensor=true, orientation=upright|left|right|upsideDown, tilt=<degrees> and elevation=high.
 */
export function createSimulatedSensorSource(scenario) {
  return {
    isAvailable: async (kind) => (kind === "light" ? scenario.lightSensor === "true" : scenario.sensors !== "missing"),

    subscribe(kind, sampleRateHz, listener) {
      if (scenario.sensors === "silent") return () => {};
      const random = createRandom(1);
      const startMs = performance.now();
      const timer = setInterval(() => {
        const t = performance.now();
        listener({ t, v: SENSOR_SIGNALS[kind]((t - startMs) / 1000, random, scenario) });
      }, 1000 / sampleRateHz);
      return () => clearInterval(timer);
    },
  };
}
