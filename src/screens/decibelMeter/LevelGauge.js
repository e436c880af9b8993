import { View } from "react-native";
import { useStore } from "zustand";
import { Gauge } from "../../components/Gauge";
import { Readout } from "../../components/Readout";
import { Text } from "../../components/Text";
import { MAX_LEVEL_DB, MIN_LEVEL_DB } from "../../core/audio/createSoundLevelMeter";
import { formatLevel } from "../../core/audio/formatSound";
import { DANGEROUS_LEVEL_DB, getSoundComparison, LOUD_LEVEL_DB } from "../../core/audio/soundComparisons";
import { computeMedian } from "../../core/math/statistics";
import { listValues } from "../../core/sensors/samples";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsCompact } from "../../hooks/useIsCompact";
import { STATUS_COLORS } from "../../theme/tokens";

const ZONES = [
  { from: LOUD_LEVEL_DB, color: STATUS_COLORS.warning, tone: "warning" },
  { from: DANGEROUS_LEVEL_DB, color: STATUS_COLORS.danger, tone: "danger" },
];
// One second of levels, which keeps the words from flickering.
const COMPARISON_SAMPLE_COUNT = 10;

const findZone = (levelDb) => ZONES.findLast(({ from }) => levelDb >= from);

export function LevelGauge({ sessionStore, unit, isLive }) {
  const state = useStore(sessionStore);
  const size = useIsCompact() ? 210 : 280;
  const levelDb = isLive ? state.reading?.currentDb : undefined;
  const caption = levelDb === undefined ? { text: "Listening…", tone: "secondary" } : describeLevel(state);
  useAnnouncement(state.isOverloaded ? "Overload" : null);

  return (
    <Gauge
      value={levelDb}
      minimum={MIN_LEVEL_DB}
      maximum={MAX_LEVEL_DB}
      size={size}
      zones={ZONES}
      color={state.isOverloaded ? STATUS_COLORS.danger : findZone(levelDb)?.color}
    >
      <View accessible className="grow items-center justify-end pb-1">
        <Readout testID="readout" number={formatLevel(levelDb)} size={size * 0.225} />
        <Text variant="heading" tone="secondary">
          {unit}
        </Text>
        <Text weight="semibold" tone={caption.tone} numberOfLines={1} style={{ marginTop: size * 0.075 }}>
          {caption.text}
        </Text>
      </View>
    </Gauge>
  );
}

function describeLevel({ isOverloaded, recentSamples }) {
  if (isOverloaded) return { text: "Overload", tone: "danger" };
  const levelDb = computeMedian(listValues(recentSamples.slice(-COMPARISON_SAMPLE_COUNT)));
  return { text: getSoundComparison(levelDb), tone: findZone(levelDb)?.tone ?? "accent" };
}
