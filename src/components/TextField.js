import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useState } from "react";
import { View } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useTheme } from "../hooks/useTheme";
import { FONT_FAMILIES, MAX_FONT_SCALE, RADII_PT } from "../theme/tokens";
import { Text } from "./Text";

/** A labelled input for a Sheet, with its `error` or `hint` below it. Other props go to the TextInput. */
export function TextField({ label, error, hint, multiline = false, ...inputProps }) {
  const { colors, accent } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? accent.line : colors.surface;
  useAnnouncement(error);

  return (
    <View style={{ gap: 6 }}>
      <Text variant="overline" tone="secondary">
        {label}
      </Text>
      <BottomSheetTextInput
        aria-label={label}
        multiline={multiline}
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{
          minHeight: multiline ? 76 : 48,
          maxHeight: 132,
          paddingHorizontal: 14,
          paddingVertical: 12,
          borderRadius: RADII_PT.field,
          borderWidth: 1.5,
          borderColor: error ? colors.danger : validBorderColor,
          outlineStyle: "solid",
          outlineWidth: 0,
          backgroundColor: colors.surface,
          color: colors.primary,
          fontFamily: FONT_FAMILIES.regular,
          fontSize: 16,
          textAlignVertical: multiline ? "top" : "center",
        }}
        {...inputProps}
      />
      {error || hint ? (
        <Text variant="caption" tone={error ? "danger" : "secondary"}>
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}
