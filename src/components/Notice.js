import { View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** An inline warning that stays visible while its cause lasts. */
export function Notice({ message }) {
  return (
    <View role="alert" className="flex-row items-center gap-2.5 rounded-button bg-amber-100 p-3 dark:bg-amber-950">
      <Icon name="alert-circle" size={20} tone="warning" />
      <Text variant="caption" weight="medium" tone="warning" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
