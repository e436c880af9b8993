import { Pressable } from "react-native";
import { Card } from "../../components/Card";
import { ListGroup, ListRow } from "../../components/List";
import { Section } from "../../components/Section";
import { Text } from "../../components/Text";
import { formatUnitValue, roundPrecisely, roundResult } from "../../core/units/formatConversion";
import { getUnit } from "../../core/units/unitCategories";
import { useDecimalSeparator } from "../../hooks/useDecimalSeparator";
import { useSettings } from "../../hooks/useSettings";
import { useRecentConversions } from "./useRecentConversions";

export function RecentConversions({ onRestore }) {
  const { conversions, clearConversions } = useRecentConversions();
  const decimals = useSettings((settings) => settings.decimals);
  const decimalSeparator = useDecimalSeparator();

  if (conversions.length === 0) {
    return (
      <Section title="Recent">
        <Card>
          <Text tone="secondary">Your conversions will appear here. Tap one to bring it back.</Text>
        </Card>
      </Section>
    );
  }

  const clearButton = (
    <Pressable
      role="button"
      aria-label="Clear recent conversions"
      onPress={clearConversions}
      className="-my-2.5 min-h-11 min-w-11 items-end justify-center active:opacity-60"
    >
      <Text weight="semibold" tone="accent">
        Clear
      </Text>
    </Pressable>
  );

  return (
    <Section title="Recent" accessory={clearButton}>
      <ListGroup>
        {conversions.map((conversion) => (
          <ListRow
            key={conversion.id}
            label={formatUnitValue(roundPrecisely(conversion.input), getUnit(conversion.fromUnit), decimalSeparator)}
            value={formatUnitValue(
              roundResult(conversion.output, decimals),
              getUnit(conversion.toUnit),
              decimalSeparator,
            )}
            trailingIcon={null}
            onPress={() => onRestore(conversion)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
