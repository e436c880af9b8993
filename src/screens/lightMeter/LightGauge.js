import { useWindowDimensions, View } from "react-native";
import { Gauge } from "../../components/Gauge";
import { fitReadoutSize, Readout } from "../../components/Readout";
import { Text } from "../../components/Text";
import { getLightCategory } from "../../core/light/illuminance";
import { clampValue } from "../../core/math/numbers";
import { formatLightParts } from "./lightText";

const OTHER_CONTENT_HEIGHT_PT = 585;
const SIZE_RANGE_PT = [200, 480];
// The scale is logarithmic, from 1 lx to 100,000 lx.
const MAX_EXPONENT = 5;
const SCALE_LABELS = { 0: "1", [MAX_EXPONENT]: "100k" };

const convertToExponent = (illuminanceLx) => (illuminanceLx === null ? null : Math.log10(Math.max(illuminanceLx, 1)));

/** The arc follows `liveLx`. A `heldLx` is marked on it, and replaces the number. Either can be null. */
export function LightGauge({ liveLx, heldLx }) {
  const size = clampValue(useWindowDimensions().height - OTHER_CONTENT_HEIGHT_PT, ...SIZE_RANGE_PT);
  const displayedLx = heldLx ?? liveLx;
  const { number } = formatLightParts(displayedLx, "lx");

  return (
    <Gauge
      value={convertToExponent(liveLx)}
      markerValue={convertToExponent(heldLx)}
      minimum={0}
      maximum={MAX_EXPONENT}
      size={size}
      formatLabel={(exponent) => SCALE_LABELS[exponent]}
    >
      <View accessible className="grow items-center justify-center self-stretch" style={{ paddingBottom: size * 0.08 }}>
        {heldLx !== null && (
          <Text variant="overline" tone="accent" className="absolute" style={{ top: size * 0.02 }}>
            Held
          </Text>
        )}
        <Readout testID="readout" number={number} size={fitReadoutSize({ number }, size * 0.64, size * 0.19)} />
        <Text weight="semibold" tone="secondary">
          lx · estimate
        </Text>
        <Text weight="semibold" tone={displayedLx === null ? "secondary" : "accent"} className="absolute bottom-1">
          {displayedLx === null ? "No reading" : getLightCategory(displayedLx)}
        </Text>
      </View>
    </Gauge>
  );
}
