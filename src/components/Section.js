import { View } from "react-native";
import { Text } from "./Text";

/** A heading above its content. `accessory` is an element at the end of the heading row. */
export function Section({ title, accessory, children }) {
  return (
    <View className="gap-2 pt-1.5">
      <View className="flex-row items-center justify-between px-0.5">
        <Text role="heading" variant="heading" weight="bold" className="shrink">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}
