import { useState } from "react";
import { View } from "react-native";
import { Card } from "../../components/Card";
import { LineChart } from "../../components/LineChart";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Text } from "../../components/Text";
import { convertValue } from "../../core/format/formatValue";
import { HISTORY_DURATION_MS, HISTORY_INTERVAL_MS } from "../../core/sensors/pressureHistory";
import { useSettings } from "../../hooks/useSettings";
import { ALTITUDE_TRACE_DURATION_MS } from "./useBarometer";

const CHART_OPTIONS = [
  { value: "pressure", label: "Pressure" },
  { value: "altitude", label: "Altitude" },
];
const MAX_PRESSURE_GAP_MS = 3 * HISTORY_INTERVAL_MS;
const MAX_ALTITUDE_GAP_MS = 5000;
// Until the trend covers this span, the chart is mostly empty and says why.
const SHORT_SPAN_MS = 15 * HISTORY_INTERVAL_MS;

/** Three hours of pressure, or the last minute of relative altitude. */
export function BarometerChart({ reading }) {
  const [chartKind, setChartKind] = useState("pressure");
  const isPressure = chartKind === "pressure";

  return (
    <Card className="grow">
      <View className="-mt-1 flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="overline" tone="secondary" className="min-w-16 flex-1">
          {isPressure ? "Last 3 hours" : "Last minute"}
        </Text>
        <SegmentedControl
          isContentSized
          label="Chart"
          options={CHART_OPTIONS}
          value={chartKind}
          onChange={setChartKind}
        />
      </View>
      {isPressure ? <PressureChart reading={reading} /> : <AltitudeChart reading={reading} />}
    </Card>
  );
}

function PressureChart({ reading: { timestampMs, pressureHpa, trend } }) {
  const centerHpa = Math.round(pressureHpa - trend.changeHpa / 2);
  return (
    <>
      <LineChart
        label="Chart of the pressure over the last 3 hours"
        samples={trend.samples}
        timeRange={[timestampMs - HISTORY_DURATION_MS, timestampMs]}
        valueRange={[centerHpa - 1, centerHpa + 1]}
        timeLabels={["−3 h", "−2 h", "−1 h", "now"]}
        maxGap={MAX_PRESSURE_GAP_MS}
      />
      {trend.spanMs < SHORT_SPAN_MS && (
        <Text variant="caption" tone="secondary" className="text-center">
          Keep this open, or check back, to build the trend.
        </Text>
      )}
    </>
  );
}

function AltitudeChart({ reading: { timestampMs, altitudeTrace } }) {
  const unitSystem = useSettings((settings) => settings.unitSystem);
  return (
    <LineChart
      label="Chart of the relative altitude over the last minute"
      samples={altitudeTrace.map(({ t, v }) => ({ t, v: convertValue({ value: v, unit: "m" }, unitSystem).value }))}
      timeRange={[timestampMs - ALTITUDE_TRACE_DURATION_MS, timestampMs]}
      valueRange={[-2, 2]}
      timeLabels={["−60 s", "−30 s", "now"]}
      maxGap={MAX_ALTITUDE_GAP_MS}
      referenceValue={0}
    />
  );
}
