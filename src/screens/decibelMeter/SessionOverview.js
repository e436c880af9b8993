import { View } from "react-native";
import { useStore } from "zustand";
import { Card } from "../../components/Card";
import { LineChart } from "../../components/LineChart";
import { Notice } from "../../components/Notice";
import { StatRow } from "../../components/StatRow";
import { Text } from "../../components/Text";
import { RECENT_DURATION_MS } from "../../core/audio/createSoundSession";
import { formatDuration, formatLevel } from "../../core/audio/formatSound";
import { useIsCompact } from "../../hooks/useIsCompact";

const CHART_RANGE_DB = [40, 80];
const MAX_GAP_MS = 500;
const TIME_LABELS = ["−60 s", "−30 s", "now"];

/** The session's statistics and the chart of its last minute. */
export function SessionOverview({ sessionStore }) {
  const { reading, elapsedMs, measuredMs, recentSamples, wasOverloaded } = useStore(sessionStore);
  const isCompact = useIsCompact();

  return (
    <>
      <StatRow
        items={[
          { label: "Min", number: formatLevel(reading?.minDb) },
          { label: "Average", number: formatLevel(reading?.averageDb) },
          { label: "Max", number: formatLevel(reading?.maxDb) },
        ]}
      />
      {wasOverloaded && <Notice message="Too loud for this microphone. The true average and maximum are higher." />}
      <Card className="grow">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="overline" tone="secondary">
            Last 60 seconds
          </Text>
          <Text isNumeric variant="overline" tone="secondary">
            Session {formatDuration(measuredMs)}
          </Text>
        </View>
        <LineChart
          label="Chart of the sound level in the last 60 seconds"
          minHeight={isCompact ? 76 : 104}
          samples={recentSamples}
          timeRange={[elapsedMs - RECENT_DURATION_MS, elapsedMs]}
          valueRange={CHART_RANGE_DB}
          timeLabels={TIME_LABELS}
          maxGap={MAX_GAP_MS}
        />
      </Card>
    </>
  );
}
