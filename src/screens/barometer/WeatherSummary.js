import { View } from "react-native";
import { Chip } from "../../components/Chip";
import { Icon } from "../../components/Icon";
import { Readout } from "../../components/Readout";
import { StatusChip } from "../../components/StatusChip";
import { Text } from "../../components/Text";
import { formatNumber } from "../../core/format/formatNumber";
import { useIsCompact } from "../../hooks/useIsCompact";
import { useSettings } from "../../hooks/useSettings";
import { CONDITIONS, formatInchesOfMercury, TRENDS } from "./barometerText";

/** The pressure with its condition and trend. Without a condition, it asks for the elevation. */
export function WeatherSummary({ reading, onEditElevation }) {
  const unitSystem = useSettings((settings) => settings.unitSystem);
  const isCompact = useIsCompact();
  const condition = CONDITIONS[reading.condition];
  const trend = TRENDS[reading.trend.direction];

  return (
    <View className="items-center">
      <Icon name={condition?.icon ?? "barometer"} size={isCompact ? 44 : 72} tone="accent" />
      <Readout testID="readout" number={formatNumber(reading.pressureHpa, 1)} unit="hPa" size={isCompact ? 48 : 62} />
      {unitSystem === "imperial" && (
        <Text isNumeric variant="heading" tone="secondary" className="-mt-1 mb-2">
          {formatInchesOfMercury(reading.pressureHpa)}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center justify-center gap-x-2">
        {!condition && <Chip label="Set your elevation" icon="create-outline" onPress={onEditElevation} />}
        <StatusChip
          label={condition ? `${condition.label} · ${trend.label.toLowerCase()}` : trend.label}
          tone={reading.trend.direction === "falling" ? "warning" : "success"}
          icon={trend.icon}
        />
      </View>
    </View>
  );
}
