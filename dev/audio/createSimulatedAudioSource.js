import { clampValue } from "../../src/core/math/numbers";
import { createRoomSignal } from "./createRoomSignal";
import { createScriptedAudioSource } from "./createScriptedAudioSource";

const CALL_START_MS = 3000;
const CALL_END_MS = 11000;
const GAIN_BY_SCENARIO = { silent: 0, loud: 22, overload: 1000 };

/** The microphone in a room. `scenario.microphone` is "noise", "loud", "overload", "silent", "call" or "busy". */
export function createSimulatedAudioSource({ microphone }) {
  const roomSignal = createRoomSignal({ seed: 5, hasMelody: microphone !== "noise" });
  const gain = GAIN_BY_SCENARIO[microphone] ?? 1;
  const source = createScriptedAudioSource({
    sampleRateHz: 48000,
    nominalOffsetDb: 117.3,
    signal: (span) => roomSignal(span).map((sample) => clampValue(gain * sample, -1, 1)),
  });
  let startCount = 0;

  async function start() {
    startCount += 1;
    if (microphone === "busy" && startCount === 1) throw new Error("microphone=busy fails the first start");
    if (microphone === "call" && startCount === 1) {
      setTimeout(() => source.setInterrupted(true), CALL_START_MS);
      setTimeout(() => source.setInterrupted(false), CALL_END_MS);
    }
    await source.start();
  }

  return { ...source, start };
}
