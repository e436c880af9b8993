import { createRandom } from "../createRandom";

const SIGNALS = { light: (elapsedS, random) => 420 + 12 * Math.sin(elapsedS / 2) + random.nextNormal() };

export function createSimulatedSensorSource(scenario) {
  return {
    isAvailable: async (kind) => (kind === "light" ? scenario.lightSensor === "true" : scenario.sensors !== "missing"),

    subscribe(kind, sampleRateHz, listener) {
      const random = createRandom(1);
      const startMs = performance.now();
      const timer = setInterval(() => {
        if (scenario.sensors === "silent") return;
        const t = performance.now();
        listener({ t, v: SIGNALS[kind]((t - startMs) / 1000, random, scenario) });
      }, 1000 / sampleRateHz);
      return () => clearInterval(timer);
    },
  };
}
