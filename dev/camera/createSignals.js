import { clampValue } from "../../src/core/math/numbers";
import { createRandom } from "../createRandom";

const PULSE_RATE_HZ = 1.2;
const BREATHING_RATE_HZ = 0.23;
const UNCOVERED_COLOR = { red: 142, green: 128, blue: 112 };

const APERTURE = 1.8;
const METER_CONSTANT = 250;
const MEAN_ILLUMINANCE_LX = 520;
const MIN_ISO = 50;
const MAX_EXPOSURE_DURATION_S = 1 / 60;

/** A systolic wave and a smaller diastolic one. `phase` is from 0 to 1 across a beat. */
function computeBloodVolume(phase) {
  return Math.exp(-(((phase - 0.25) / 0.12) ** 2)) + 0.42 * Math.exp(-(((phase - 0.56) / 0.16) ** 2));
}

/** Returns `readColor(timestampMs)` for a fingertip at 72 BPM. `finger` is undefined, "lifted" or "moving". */
export function createPulseSignal(finger) {
  const { nextNormal } = createRandom(0.72);
  let motionOffset = 0;

  return function readColor(timestampMs) {
    if (finger === "lifted") return UNCOVERED_COLOR;
    if (finger === "moving") motionOffset = clampValue(0.94 * motionOffset + 3.5 * nextNormal(), -30, 30);

    const timeS = timestampMs / 1000;
    const breathing = Math.sin(2 * Math.PI * BREATHING_RATE_HZ * timeS);
    // A sliding finger loses the contact that shows the pulse.
    const bloodVolume = finger === "moving" ? 0 : computeBloodVolume((PULSE_RATE_HZ * timeS + 0.02 * breathing) % 1);
    const change = motionOffset + 0.8 * breathing - 4 * bloodVolume;
    return {
      red: 214 + change + 0.06 * nextNormal(),
      green: 32 + 0.3 * change + 0.06 * nextNormal(),
      blue: 16 + 0.08 * change + 0.06 * nextNormal(),
    };
  };
}

/** Returns `readExposure(timestampMs)` for slowly changing indoor light. `exposure` is undefined, "photo" or "none". */
export function createExposureSignal(exposure) {
  return function readExposure(timestampMs) {
    if (exposure === "none") return null;
    const source = exposure === "photo" ? "photo" : "live";
    const timeS = source === "photo" ? Math.floor(timestampMs / 1000) : timestampMs / 1000;
    const illuminanceLx = MEAN_ILLUMINANCE_LX * 2 ** (0.45 * Math.sin(timeS / 2.3) + 0.12 * Math.sin(timeS * 1.3));
    const durationTimesIso = (METER_CONSTANT * APERTURE ** 2) / illuminanceLx;
    const exposureDurationS = Math.min(MAX_EXPOSURE_DURATION_S, durationTimesIso / MIN_ISO);
    return { exposureDurationS, iso: durationTimesIso / exposureDurationS, aperture: APERTURE, source };
  };
}
