import { colord } from "colord";
import { createSoundSessionFields } from "../../src/core/audio/audioRecords";
import { convertToDecibels, convertToPower } from "../../src/core/audio/decibels";
import { createSwatch } from "../../src/core/color/createSwatch";
import { buildFloorPlan } from "../../src/core/floorPlan/buildFloorPlan";
import { createRoomDraft } from "../../src/core/floorPlan/createRoomDraft";
import { parseRoomPlanExport } from "../../src/core/floorPlan/parseRoomPlanExport";
import { WORLD_UP } from "../../src/core/geometry/vector";
import { computeMean } from "../../src/core/math/statistics";
import { createRecordFields, createTrace } from "../../src/core/measure/trace";
import { listValues } from "../../src/core/sensors/samples";
import { createRandom } from "../createRandom";
import { createRoomPlanExport } from "../roomScanner/createRoomPlanExport";
import { renderPlanSnapshot, renderTraceSnapshot } from "./sampleSnapshots";

// Each function returns a draft like the one that its tool passes to useSaveRecord.

const SESSION_DURATION_MS = 90000;
const SAMPLE_INTERVAL_MS = 250;

export function createTraceResult(mode, positions, { focalLengthPt, typedLengths = {} }) {
  const points = positions.map((position) => ({ ...position, source: "depth", normal: WORLD_UP }));
  const trace = { ...createTrace(mode), points, typedLengths, outlineLength: mode.hasOutline ? points.length : null };
  return { ...createRecordFields(trace), createSnapshot: () => renderTraceSnapshot(trace, focalLengthPt) };
}

export function createScanResult(room) {
  const plan = buildFloorPlan(parseRoomPlanExport(createRoomPlanExport(room)));
  return { ...createRoomDraft(plan), createSnapshot: () => renderPlanSnapshot(plan) };
}

export function createSwatchResult(hex) {
  const { r, g, b } = colord(hex).toRgb();
  return { values: [], swatch: createSwatch({ red: r, green: g, blue: b }) };
}

/** A saw that runs three times over background noise. */
export function createSoundResult(endedAt) {
  const { nextNormal } = createRandom(7);
  const samples = Array.from({ length: SESSION_DURATION_MS / SAMPLE_INTERVAL_MS + 1 }, (_, index) => {
    const sawFraction = 1 / (1 + Math.exp(6 + 14 * Math.cos(index / 19)));
    return {
      t: index * SAMPLE_INTERVAL_MS,
      v: 54 + sawFraction * (27 + 4 * Math.sin(index / 70)) + 0.9 * nextNormal(),
    };
  });
  const levelsDb = listValues(samples);
  const averageDb = convertToDecibels(computeMean(levelsDb.map(convertToPower)));
  const state = {
    reading: { minDb: Math.min(...levelsDb), averageDb, maxDb: Math.max(...levelsDb) },
    startedAt: endedAt - SESSION_DURATION_MS,
    elapsedMs: SESSION_DURATION_MS,
    measuredMs: SESSION_DURATION_MS,
    wasOverloaded: false,
  };
  return createSoundSessionFields(state, { samples, weighting: "A", adjustmentDb: 0 });
}
