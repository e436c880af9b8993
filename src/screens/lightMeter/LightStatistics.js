import { StatRow } from "../../components/StatRow";
import { formatSignedNumber, MISSING_VALUE_TEXT } from "../../core/format/formatNumber";
import { formatLightingRatio } from "../../core/light/formatExposure";
import { computeDifferenceStops, computeEv100, convertToFootCandles } from "../../core/light/illuminance";
import { formatLightParts } from "./lightText";

/** The displayed reading in other units, after the live difference from a `heldLx`. */
export function LightStatistics({ liveLx, heldLx }) {
  return (
    <>
      {heldLx !== null && <StatRow items={listComparisonItems(liveLx, heldLx)} />}
      <StatRow items={listUnitItems(heldLx ?? liveLx)} />
    </>
  );
}

function listUnitItems(illuminanceLx) {
  const footCandles = illuminanceLx === null ? null : convertToFootCandles(illuminanceLx);
  return [
    { label: "Foot-candles", ...formatLightParts(footCandles, "fc") },
    { label: "EV at ISO 100", number: formatLightParts(computeEv100(illuminanceLx), "EV").number },
  ];
}

function listComparisonItems(liveLx, heldLx) {
  const differenceStops = computeDifferenceStops(liveLx, heldLx);
  const hasDifference = differenceStops !== null;
  return [
    { label: "Live", ...formatLightParts(liveLx, "lx") },
    {
      label: "Difference",
      number: hasDifference ? formatSignedNumber(differenceStops, 1) : MISSING_VALUE_TEXT,
      unit: "stops",
    },
    { label: "Ratio", number: hasDifference ? formatLightingRatio(differenceStops) : MISSING_VALUE_TEXT },
  ];
}
