import { View } from "react-native";
import { Text } from "../../components/Text";
import { formatValue } from "../../core/format/formatValue";
import { useFormatOptions } from "../../hooks/useSettings";
import { OVERLAY_COLORS } from "../../theme/tokens";
import { EDGE_COLORS } from "./edgeColors";

export function EdgeColorKey({ color }) {
  return <View className="size-2.5 rounded-[3px]" style={{ backgroundColor: EDGE_COLORS[color].line }} />;
}

export function Legend({ values }) {
  const formatOptions = useFormatOptions();
  return (
    <View className="gap-1 self-start rounded-field px-3 py-2" style={{ backgroundColor: OVERLAY_COLORS.neutral }}>
      {values.map((value) => (
        <View key={value.label} className="flex-row items-center gap-2">
          {value.color && <EdgeColorKey color={value.color} />}
          <Text variant="caption" tone="white" className="grow pr-3">
            {value.label}
          </Text>
          <Text isNumeric variant="caption" weight="semibold" tone="white">
            {formatValue(value, formatOptions)}
          </Text>
        </View>
      ))}
    </View>
  );
}
