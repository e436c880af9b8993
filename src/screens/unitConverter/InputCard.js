import { clsx } from "clsx";
import { useRef, useState } from "react";
import { Pressable, StyleSheet, TextInput, View } from "react-native";
import { Icon } from "../../components/Icon";
import { computeReadoutMetrics } from "../../components/Readout";
import { Text } from "../../components/Text";
import { isIncompleteNumber } from "../../core/units/isIncompleteNumber";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsCompact } from "../../hooks/useIsCompact";
import { useTheme } from "../../hooks/useTheme";
import { FONT_FAMILIES } from "../../theme/tokens";
import { UnitButton } from "./UnitButton";
import { useValueSize } from "./useValueSize";

const PLACEHOLDER = "0";
const INPUT_STYLE = [StyleSheet.absoluteFill, { padding: 0, outlineStyle: "solid", outlineWidth: 0 }];

export function InputCard({ unit, text, error, onChangeText, onSubmit, onPressUnit }) {
  const { colors, accent } = useTheme();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const isCompact = useIsCompact();
  const number = text || PLACEHOLDER;
  const size = useValueSize({ number, unit: unit.symbol });
  const { lineHeight, letterSpacing, unitSize } = computeReadoutMetrics(size);
  const numberStyle = { fontFamily: FONT_FAMILIES.bold, fontSize: size, letterSpacing };
  const visibleError = isFocused && isIncompleteNumber(text) ? undefined : error;
  const validBorderColor = isFocused ? accent.line : colors.surface;
  useAnnouncement(visibleError);

  function handleClear() {
    onChangeText("");
    inputRef.current.focus();
  }

  return (
    <View
      className="rounded-card border-2 bg-surface pb-3 pl-3.5 pr-0.5"
      style={{ borderColor: visibleError ? colors.danger : validBorderColor }}
    >
      <UnitButton label="From" unit={unit} onPress={onPressUnit} />
      <View className="flex-row items-center">
        <View className={clsx("flex-1 justify-center", isCompact ? "h-11" : "h-14")}>
          {/* The input spans the card, so an invisible copy of its text positions the symbol. */}
          <View aria-hidden className="flex-row items-baseline gap-1.5">
            <Text
              numberOfLines={1}
              allowFontScaling={false}
              className="shrink opacity-0"
              style={[numberStyle, { lineHeight }]}
            >
              {number}
            </Text>
            <Text
              weight="semibold"
              tone="secondary"
              numberOfLines={1}
              allowFontScaling={false}
              style={{ fontSize: unitSize, lineHeight }}
            >
              {unit.symbol}
            </Text>
          </View>
          <TextInput
            ref={inputRef}
            aria-label="Value"
            value={text}
            placeholder={PLACEHOLDER}
            placeholderTextColor={`${colors.secondary}80`}
            // The iOS number pads have no minus sign. Android falls back to its default keyboard.
            keyboardType="numbers-and-punctuation"
            enterKeyHint="done"
            autoCapitalize="none"
            autoCorrect={false}
            spellCheck={false}
            // Android would also select the text at the next layout, in the middle of typing.
            selectTextOnFocus={!isFocused}
            allowFontScaling={false}
            onChangeText={onChangeText}
            onSubmitEditing={onSubmit}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[INPUT_STYLE, numberStyle, { color: colors.primary }]}
          />
        </View>
        {text !== "" && (
          <Pressable
            role="button"
            aria-label="Clear value"
            onPress={handleClear}
            className="size-11 items-center justify-center active:opacity-60"
          >
            <Icon name="close-circle" size={20} tone="secondary" />
          </Pressable>
        )}
      </View>
      {visibleError ? (
        <Text role="alert" variant="caption" weight="medium" tone="danger" className="pr-24">
          {visibleError}
        </Text>
      ) : null}
    </View>
  );
}
