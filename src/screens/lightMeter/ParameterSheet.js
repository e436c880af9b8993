import { Pressable, View } from "react-native";
import { Sheet } from "../../components/Sheet";
import { Text } from "../../components/Text";
import { EXPOSURE_SCALES, FILTER_STOPS, STEPS_PER_STOP } from "../../core/light/exposureScales";
import { formatParameter, PARAMETER_LABELS } from "../../core/light/formatExposure";
import { useTheme } from "../../hooks/useTheme";

/** A grid of the values of `parameter`. Each row of an exposure scale is a full stop and its two thirds. */
export function ParameterSheet({ parameter, selectedValue, onSelect, onClose }) {
  const isFilter = parameter === "filterStops";
  const values = isFilter ? FILTER_STOPS : EXPOSURE_SCALES[parameter].values;

  return (
    <Sheet title={PARAMETER_LABELS[parameter]} onClose={onClose}>
      <View role="radiogroup" className="flex-row flex-wrap rounded-card bg-surface p-2">
        {values.map((value, index) => (
          <ValueOption
            key={value}
            label={formatParameter(parameter, value)}
            isSelected={value === selectedValue}
            isFullStop={isFilter || index % STEPS_PER_STOP === 0}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}

function ValueOption({ label, isSelected, isFullStop, onPress }) {
  const { accent } = useTheme();
  const tone = isFullStop ? "primary" : "secondary";
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 w-[33.3%] items-center justify-center rounded-field active:opacity-60"
      style={{ backgroundColor: isSelected ? accent.fill : "transparent" }}
    >
      <Text variant={isFullStop ? "heading" : "body"} tone={isSelected ? "white" : tone}>
        {label}
      </Text>
    </Pressable>
  );
}
