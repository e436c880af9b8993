import { clsx } from "clsx";
import { Pressable, View } from "react-native";
import { useIsCompact } from "../hooks/useIsCompact";
import { useTheme } from "../hooks/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** The ringed main button of a camera panel. `caption` is a shorter visible form of `label`. */
export function ActionButton({ icon, label, caption = label, isDisabled = false, onPress }) {
  const { accent } = useTheme();
  const size = useIsCompact() ? 68 : 76;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        "rounded-full border-[3px] border-white/90 p-[3px] active:opacity-70",
        isDisabled && "opacity-40",
      )}
      style={{ width: size, height: size }}
    >
      <View
        className="flex-1 items-center justify-center rounded-full"
        style={{ backgroundColor: accent.fill, boxShadow: `0 0 16px ${accent.glow}` }}
      >
        <Icon name={icon} size={24} tone="white" />
        <Text variant="micro" tone="white" allowFontScaling={false} style={{ fontSize: 11, lineHeight: 13 }}>
          {caption}
        </Text>
      </View>
    </Pressable>
  );
}
