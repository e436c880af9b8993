import { useStore } from "zustand";
import { Card } from "../../components/Card";
import { LineChart } from "../../components/LineChart";
import { WAVEFORM_DURATION_MS, WAVEFORM_RANGE } from "../../core/pulse/computeWaveform";

const TIME_RANGE_MS = [-WAVEFORM_DURATION_MS, 0];

export function PulseWaveform({ waveformStore }) {
  const { waveform } = useStore(waveformStore);
  return (
    <Card title="Pulse wave" className="grow">
      <LineChart
        label="Chart of your pulse over the last 5 seconds"
        minHeight={56}
        samples={waveform}
        timeRange={TIME_RANGE_MS}
        valueRange={WAVEFORM_RANGE}
      />
    </Card>
  );
}
