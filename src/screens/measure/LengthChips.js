import { Pressable, ScrollView, View } from "react-native";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";
import { formatValue } from "../../core/format/formatValue";
import { useFormatOptions } from "../../hooks/useSettings";
import { EdgeColorKey } from "./Legend";

/** A button for each length of a result that the user can type over. */
export function LengthChips({ values, onEditValue }) {
  const formatOptions = useFormatOptions();
  const lengths = values.filter(({ color }) => color);
  if (lengths.length === 0) return null;

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="grow gap-1.5">
      {lengths.map((value) => (
        <Pressable
          key={value.label}
          role="button"
          aria-label={`Type ${value.label.toLowerCase()}`}
          aria-valuetext={formatValue(value, formatOptions)}
          onPress={() => onEditValue(value)}
          className="min-h-11 grow flex-row items-center justify-between gap-2 rounded-field bg-control px-2.5 active:opacity-60"
        >
          <View>
            <View className="flex-row items-center gap-1">
              <EdgeColorKey color={value.color} />
              <Text variant="micro" tone="muted">
                {value.isTyped ? `${value.label} · typed` : value.label}
              </Text>
            </View>
            <Text isNumeric variant="caption" weight="bold">
              {formatValue(value, formatOptions)}
            </Text>
          </View>
          {lengths.length === 1 && !value.isTyped && (
            <Text variant="caption" tone="muted" className="grow text-right">
              Type the tape’s figure
            </Text>
          )}
          <Icon name="pencil" size={14} tone="muted" />
        </Pressable>
      ))}
    </ScrollView>
  );
}
