import { clsx } from "clsx";
import { View } from "react-native";
import { Text } from "./Text";

export function Card({ title, className, children }) {
  return (
    <View className={clsx("gap-2 rounded-card bg-surface p-4", className)}>
      {title && (
        <Text variant="overline" tone="secondary">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
