import { Pressable } from "react-native";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";

/** Shows the name of `unit` at the top of a card, and opens its picker. */
export function UnitButton({ label, unit, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${unit.name}`}
      onPress={onPress}
      className="min-h-11 min-w-24 max-w-[78%] flex-row items-center gap-1 self-start pt-1.5 active:opacity-60"
    >
      <Text weight="semibold" tone="secondary" className="shrink">
        {unit.name}
      </Text>
      <Icon name="chevron-down" size={15} tone="secondary" />
    </Pressable>
  );
}
