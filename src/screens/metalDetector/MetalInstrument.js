import { View } from "react-native";
import { useStore } from "zustand";
import { Card } from "../../components/Card";
import { Gauge } from "../../components/Gauge";
import { LineChart } from "../../components/LineChart";
import { fitReadoutSize, Readout } from "../../components/Readout";
import { createStatItems, StatRow } from "../../components/StatRow";
import { StatusChip } from "../../components/StatusChip";
import { Text } from "../../components/Text";
import { formatNumber } from "../../core/format/formatNumber";
import { ALERT_THRESHOLD_UT } from "../../core/sensors/createMetalDetector";
import { listValues } from "../../core/sensors/samples";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsCompact } from "../../hooks/useIsCompact";
import { useFormatOptions } from "../../hooks/useSettings";
import { STATUS_COLORS } from "../../theme/tokens";
import { listMetalValues, SIGNAL_STATUSES } from "./metalText";
import { TRACE_DURATION_MS } from "./useMetalDetector";

const GAUGE_STEP_UT = 100;
const SIGNAL_COLORS = { weak: STATUS_COLORS.warning, alert: STATUS_COLORS.danger };

export function MetalInstrument({ metalStore }) {
  const { reading, trace } = useStore(metalStore);
  const formatOptions = useFormatOptions();
  const { baselineUT, signal } = reading;
  const isAlert = signal === "alert";
  const endMs = trace.at(-1).t;
  useAnnouncement(isAlert ? SIGNAL_STATUSES.alert.label : null);

  return (
    <>
      <View className="gap-1">
        <FieldGauge reading={reading} maxFieldUT={Math.max(...listValues(trace))} />
        <StatusChip {...SIGNAL_STATUSES[signal]} isOverlay={isAlert} />
      </View>
      <StatRow items={createStatItems(listMetalValues(reading), formatOptions)} />
      <Card title="Last 10 seconds" className="grow">
        <LineChart
          label="Chart of the field strength over the last 10 seconds"
          samples={trace}
          timeRange={[endMs - TRACE_DURATION_MS, endMs]}
          valueRange={[Math.max(baselineUT - ALERT_THRESHOLD_UT, 0), baselineUT + ALERT_THRESHOLD_UT]}
          timeLabels={["−10 s", "−5 s", "now"]}
          referenceValue={baselineUT}
        />
      </Card>
    </>
  );
}

/** The scale extends to `maxFieldUT`. Red ticks mark the fields that raise an alert. */
function FieldGauge({ reading: { fieldUT, baselineUT, signal }, maxFieldUT }) {
  const size = useIsCompact() ? 200 : 280;
  const number = formatNumber(fieldUT, 1);
  const upperAlertUT = baselineUT + ALERT_THRESHOLD_UT;
  const zones = [
    { from: 0, color: STATUS_COLORS.danger },
    { from: baselineUT - ALERT_THRESHOLD_UT },
    { from: upperAlertUT, color: STATUS_COLORS.danger },
  ];

  return (
    <Gauge
      value={fieldUT}
      minimum={0}
      maximum={GAUGE_STEP_UT * Math.ceil(Math.max(maxFieldUT, upperAlertUT) / GAUGE_STEP_UT)}
      size={size}
      color={SIGNAL_COLORS[signal]}
      zones={zones}
      markerValue={baselineUT}
    >
      <Readout
        testID="readout"
        aria-label={`${number} microtesla`}
        number={number}
        size={fitReadoutSize({ number }, size * 0.62, size * 0.24)}
        tone={signal === "alert" ? "danger" : "primary"}
      />
      <Text aria-hidden variant="heading" tone="secondary">
        µT
      </Text>
    </Gauge>
  );
}
