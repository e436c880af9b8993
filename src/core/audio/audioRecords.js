import { formatAdjustment, formatDuration, getLevelUnit } from "./formatSound.js";
import { formatNote } from "./notes.js";

/** Returns the record fields for a SoundSessionState and the session's `samples`. */
export function createSoundSessionFields(state, { samples, weighting, adjustmentDb }) {
  const { reading, startedAt, elapsedMs, measuredMs, wasOverloaded } = state;
  const unit = getLevelUnit(weighting);
  const details = [{ label: "Duration", text: formatDuration(measuredMs) }];
  if (adjustmentDb !== 0) details.push({ label: "Calibration", text: formatAdjustment(adjustmentDb) });
  if (wasOverloaded) details.push({ label: "Overload", text: "True levels were higher" });

  return {
    values: [
      { label: "Average", value: reading.averageDb, unit },
      { label: "Minimum", value: reading.minDb, unit },
      { label: "Maximum", value: reading.maxDb, unit },
    ],
    details,
    session: {
      startedAt,
      endedAt: startedAt + elapsedMs,
      min: reading.minDb,
      avg: reading.averageDb,
      max: reading.maxDb,
    },
    // Rounding to 0.1 dB halves the stored size.
    samples: samples.map(({ t, v }) => ({ t, v: Number(v.toFixed(1)) })),
  };
}

/** Returns the record fields for the analyzer's `tone`, which is null when there is none. */
export function createToneFields(tone) {
  if (!tone) return { values: [], details: [{ label: "Peak", text: "No clear tone" }] };

  const values = [{ label: "Peak", value: tone.peakHz, unit: "Hz" }];
  if (tone.fundamentalHz) values.push({ label: "Fundamental", value: tone.fundamentalHz, unit: "Hz" });
  return { values, details: values.map(({ label, value }) => ({ label: `${label} note`, text: formatNote(value) })) };
}
