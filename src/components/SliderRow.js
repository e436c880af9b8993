import Slider from "@react-native-community/slider";
import { clsx } from "clsx";
import { View } from "react-native";
import { useTheme } from "../hooks/useTheme";
import { Text } from "./Text";

/** A labelled slider. Other props go to @react-native-community/slider, whose default range is 0 to 1. */
export function SliderRow({ label, valueText, labelClassName, isDisabled = false, ...sliderProps }) {
  const { accent } = useTheme();
  return (
    <View className={clsx("flex-row items-center gap-2", isDisabled && "opacity-40")}>
      <Text variant="caption" weight="semibold" className={labelClassName}>
        {label}
      </Text>
      <Slider
        accessibilityLabel={label}
        disabled={isDisabled}
        tapToSeek
        minimumTrackTintColor={accent.line}
        maximumTrackTintColor="#78788052"
        thumbTintColor={accent.fill}
        style={{ flex: 1, height: 44 }}
        {...sliderProps}
      />
      {valueText && (
        <Text isNumeric variant="caption" weight="semibold" className="min-w-10 text-right">
          {valueText}
        </Text>
      )}
    </View>
  );
}
