import { clsx } from "clsx";
import { Pressable, View } from "react-native";
import { useHaptics } from "../hooks/useHaptics";
import { useIsCompact } from "../hooks/useIsCompact";
import { useTheme } from "../hooks/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";

/**
 * `options` is [{value, label, icon}]. With icons, it is a mode row whose selection glows.
 * Set `isContentSized` in a row: on a phone, unlike in a browser, growing segments take the row's whole width.
 */
export function SegmentedControl({ label, options, value, onChange, isContentSized = false, className }) {
  const playHaptic = useHaptics();

  function handleSelect(option) {
    if (option.value === value) return;
    playHaptic("select");
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} className={clsx("flex-row rounded-field bg-track", className)}>
      {options.map((option) => (
        <Segment
          key={option.label}
          option={option}
          isSelected={option.value === value}
          isContentSized={isContentSized}
          onSelect={handleSelect}
        />
      ))}
    </View>
  );
}

function Segment({ option, isSelected, isContentSized, onSelect }) {
  const { colors, accent, isDark } = useTheme();
  const isCompact = useIsCompact();
  const selectedTone = isDark ? "primary" : "accent";
  const boxShadow = option.icon ? `0 0 12px ${accent.glow}B3` : "0 1px 3px #00000024";

  return (
    <Pressable
      role="radio"
      aria-label={option.label}
      aria-checked={isSelected}
      onPress={() => onSelect(option)}
      className={clsx(
        "min-h-11 min-w-11 p-[3px] active:opacity-60",
        !isContentSized && "grow",
        option.icon && "basis-0",
      )}
    >
      <View
        className="grow items-center justify-center rounded-[10px] px-2 py-1"
        style={isSelected && { backgroundColor: colors.selected, boxShadow }}
      >
        {option.icon && !isCompact && <Icon name={option.icon} size={20} tone={isSelected ? "accent" : "muted"} />}
        <Text variant="caption" weight="semibold" tone={isSelected ? selectedTone : "muted"} numberOfLines={1}>
          {option.label}
        </Text>
      </View>
    </Pressable>
  );
}
