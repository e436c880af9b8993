import { formatParameter, formatSolution, formatStops, PARAMETER_LABELS } from "./formatExposure.js";
import { computeEv100, convertToFootCandles, getLightCategory } from "./illuminance.js";
import { listChosenParameters } from "./solveExposure.js";

/** Returns the {values, details} of a record for a calibrated `illuminanceLx` and an ExposureSetup. */
export function createLightDraft(illuminanceLx, { setup, sourceName, calibrationStops }) {
  const values = [
    { label: "Light level (estimate)", value: illuminanceLx, unit: "lx" },
    { label: "Foot-candles", value: convertToFootCandles(illuminanceLx), unit: "fc" },
  ];
  const details = [{ label: "Category", text: getLightCategory(illuminanceLx) }];

  const ev100 = computeEv100(illuminanceLx);
  if (ev100 !== null) {
    values.push({ label: "Exposure value at ISO 100", value: ev100, unit: "EV" });
    details.push(...listExposureDetails(ev100, setup));
  }

  details.push({ label: "Source", text: sourceName });
  if (calibrationStops !== 0) details.push({ label: "Calibration", text: formatStops(calibrationStops) });
  return { values, details };
}

function listExposureDetails(ev100, setup) {
  const parameters = [...listChosenParameters(setup), ...(setup.filterStops > 0 ? ["filterStops"] : [])];
  return [
    { label: PARAMETER_LABELS[setup.solvedParameter], text: formatSolution(ev100, setup) },
    ...parameters.map((parameter) => ({
      label: PARAMETER_LABELS[parameter],
      text: formatParameter(parameter, setup[parameter]),
    })),
  ];
}
