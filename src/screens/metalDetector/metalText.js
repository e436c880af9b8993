import { createSensorSessionFields } from "../../core/sensors/samples";

/** StatusChip props for each signal of the detector. */
export const SIGNAL_STATUSES = {
  none: { label: "No metal nearby", tone: "success", icon: "checkmark-circle" },
  weak: { label: "Possible metal", tone: "warning", icon: "radio-outline" },
  alert: { label: "Metal detected", tone: "danger", icon: "magnet" },
};

/** Returns the ValueItems that accompany a reading's field strength. */
export function listMetalValues({ baselineUT, changeUT, peakChangeUT }) {
  return [
    { label: "Baseline", value: baselineUT, unit: "µT" },
    { label: "Change", value: changeUT, unit: "µT", isSigned: true },
    { label: "Peak change", value: peakChangeUT, unit: "µT", isSigned: true },
  ];
}

export function createMetalDraft({ reading, trace }) {
  return {
    values: [{ label: "Field strength", value: reading.fieldUT, unit: "µT" }, ...listMetalValues(reading)],
    details: [{ label: "When saved", text: SIGNAL_STATUSES[reading.signal].label }],
    ...createSensorSessionFields(trace, Date.now()),
  };
}
