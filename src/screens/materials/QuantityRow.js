import { Pressable, View } from "react-native";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";

const ROW_CLASS_NAME = "min-h-16 flex-row items-center gap-3 px-3 py-2.5";

/** A row whose `caption` and optional `warning` span the width under both its `label` and its `value`. */
export function QuantityRow({ leading, label, value, caption, warning, onPress }) {
  const accessibilityLabel = [label, value, caption, warning].filter(Boolean).join(", ");
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text weight="semibold" className="shrink">
            {label}
          </Text>
          <Text isNumeric weight="semibold">
            {value}
          </Text>
        </View>
        <Text variant="caption" tone="secondary">
          {caption}
        </Text>
        {warning && (
          <Text variant="caption" weight="medium" tone="warning">
            {warning}
          </Text>
        )}
      </View>
      <View className="-ml-1.5 w-4">{onPress && <Icon name="chevron-forward" size={17} tone="secondary" />}</View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={accessibilityLabel} className={ROW_CLASS_NAME}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className={`${ROW_CLASS_NAME} active:bg-track`}
    >
      {content}
    </Pressable>
  );
}
