import { serializeEntry } from "../../src/core/records/storageFormat";
import {
  HISTORY_DURATION_MS,
  HISTORY_INTERVAL_MS,
  PRESSURE_HISTORY_DOCUMENT,
} from "../../src/core/sensors/pressureHistory";
import { createRandom } from "../createRandom";
import { GROUND_PRESSURE_HPA } from "../sensors/sensorSignals";

const PRESSURE_RISE_HPA = 1.5;
const SAMPLE_COUNT = HISTORY_DURATION_MS / HISTORY_INTERVAL_MS;
const GAP = { startIndex: 65, endIndex: 88 };

/** Stores three hours of rising pressure, with one gap, that end at the simulated barometer's first reading. */
export async function seedPressureHistory({ storage }) {
  const { nextNormal } = createRandom(1);
  const startMs = Date.now() - HISTORY_DURATION_MS;
  const samples = Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const remainingRiseHpa = (PRESSURE_RISE_HPA * (1 + Math.cos((Math.PI * index) / SAMPLE_COUNT))) / 2;
    return {
      t: startMs + index * HISTORY_INTERVAL_MS,
      v: GROUND_PRESSURE_HPA - remainingRiseHpa + 0.005 * nextNormal(),
    };
  });
  const history = [...samples.slice(0, GAP.startIndex), ...samples.slice(GAP.endIndex)];
  await storage.writeItem(PRESSURE_HISTORY_DOCUMENT.key, serializeEntry(history));
}
