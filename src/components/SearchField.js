import { Pressable, TextInput, View } from "react-native";
import { useTheme } from "../hooks/useTheme";
import { MAX_FONT_SCALE } from "../theme/tokens";
import { Icon } from "./Icon";

export function SearchField({ label, value, onChangeText }) {
  const { colors } = useTheme();
  return (
    <View className="min-h-11 flex-row items-center gap-2 rounded-field bg-track pl-3">
      <Icon name="search" size={18} tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="min-h-11 min-w-0 flex-1 py-2 font-regular text-[1rem] text-primary"
        style={{ outlineStyle: "solid", outlineWidth: 0 }}
      />
      {value !== "" && (
        <Pressable
          role="button"
          aria-label="Clear search"
          onPress={() => onChangeText("")}
          className="size-11 items-center justify-center active:opacity-60"
        >
          <Icon name="close-circle" size={19} tone="secondary" />
        </Pressable>
      )}
    </View>
  );
}
