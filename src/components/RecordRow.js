import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";
import { formatHeadline } from "../core/records/describeRecord";
import { useFormatOptions } from "../hooks/useSettings";
import { RecordIcon } from "./RecordIcon";
import { Text } from "./Text";

/** A list row that opens `record`. Other props go to the Pressable. */
export function RecordRow({ record, caption, ...props }) {
  const navigation = useNavigation();
  const headline = formatHeadline(record, useFormatOptions());
  return (
    <Pressable
      role="button"
      aria-label={`${record.name}, ${headline}`}
      onPress={() => navigation.navigate("RecordDetail", { recordId: record.id })}
      className="min-h-16 flex-row items-center gap-3 bg-surface py-2.5 pl-3 pr-4 active:bg-separator"
      {...props}
    >
      <RecordIcon record={record} />
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={2}>
          {record.name}
        </Text>
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {caption}
        </Text>
      </View>
      <Text isNumeric weight="semibold" className="max-w-[40%] text-right">
        {headline}
      </Text>
    </Pressable>
  );
}
