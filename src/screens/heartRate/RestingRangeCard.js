import { View } from "react-native";
import { Card } from "../../components/Card";
import { Text } from "../../components/Text";
import { MAX_HEART_RATE_BPM, MIN_HEART_RATE_BPM } from "../../core/pulse/estimateHeartRate";
import { useTheme } from "../../hooks/useTheme";
import { STATUS_COLORS } from "../../theme/tokens";
import { RESTING_RANGE_BPM } from "./heartRateText";

const TICKS_BPM = [MIN_HEART_RATE_BPM, RESTING_RANGE_BPM.min, RESTING_RANGE_BPM.max, 150, MAX_HEART_RATE_BPM];

/** Returns the width of the scale between two rates, as a percentage. */
function formatSpanPercent(startBpm, endBpm) {
  return `${(100 * (endBpm - startBpm)) / (MAX_HEART_RATE_BPM - MIN_HEART_RATE_BPM)}%`;
}

/** Marks `rateBpm` on a scale that highlights the usual resting range. */
export function RestingRangeCard({ rateBpm }) {
  const { accent } = useTheme();
  const { min, max } = RESTING_RANGE_BPM;

  return (
    <Card title={`Usual at rest: ${min} to ${max}`}>
      <View aria-hidden className="mx-3 mt-1.5 h-9">
        <View className="h-2.5 rounded-full bg-track" />
        <View
          className="absolute h-2.5 rounded-full"
          style={{
            left: formatSpanPercent(MIN_HEART_RATE_BPM, min),
            width: formatSpanPercent(min, max),
            backgroundColor: STATUS_COLORS.success,
          }}
        />
        <View
          className="absolute -top-1.5 -ml-[11px] size-[22px] rounded-full border-4 border-surface"
          style={{ left: formatSpanPercent(MIN_HEART_RATE_BPM, rateBpm), backgroundColor: accent.line }}
        />
        {TICKS_BPM.map((tickBpm) => (
          <Text
            key={tickBpm}
            variant="caption"
            tone="secondary"
            className="absolute top-5 -ml-6 w-12 text-center"
            style={{ left: formatSpanPercent(MIN_HEART_RATE_BPM, tickBpm) }}
          >
            {tickBpm}
          </Text>
        ))}
      </View>
    </Card>
  );
}
