import { ActivityIndicator, View } from "react-native";
import { useIsCompact } from "../hooks/useIsCompact";
import { useTheme } from "../hooks/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** An empty, denied or failed state, centered in the free height. Without an `icon`, it shows a spinner. */
export function StateView({ icon, title, message, children }) {
  const { accent } = useTheme();
  const size = useIsCompact() ? 72 : 100;
  return (
    <View className="grow items-center justify-center gap-2.5 px-4 py-6">
      <View className="mb-3 rounded-full p-4" style={{ backgroundColor: `${accent.line}12` }}>
        <View
          className="items-center justify-center rounded-full"
          style={{ width: size, height: size, backgroundColor: accent.tint }}
        >
          {icon ? (
            <Icon name={icon} size={size * 0.46} tone="accent" />
          ) : (
            <ActivityIndicator size="large" color={accent.text} />
          )}
        </View>
      </View>
      <Text role="heading" variant="subtitle" className="text-center">
        {title}
      </Text>
      {message && (
        <Text tone="secondary" className="max-w-[340px] text-center">
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}
