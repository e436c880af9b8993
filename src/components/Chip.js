import { clsx } from "clsx";
import { Pressable, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** A pill. With a boolean `isSelected`, it is one of a set of choices; without, a button. */
export function Chip({ label, icon, isSelected, onPress }) {
  const tone = isSelected ? "surface" : "primary";
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View
        className={clsx(
          "min-h-9 flex-row items-center gap-1 rounded-full px-4",
          isSelected ? "bg-primary" : "bg-surface",
        )}
      >
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="caption" weight="semibold" tone={tone} numberOfLines={1} className="max-w-48">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** A scrolling row of chips that extends through its parent's 16 pt margins. */
export function ChipRow({ label, children }) {
  return (
    <View aria-label={label} className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 8, paddingHorizontal: 16 }}
      >
        {children}
      </ScrollView>
    </View>
  );
}
