import { ListGroup, ListRow } from "../../components/List";
import { Section } from "../../components/Section";
import { formatUnitValue, roundResult } from "../../core/units/formatConversion";
import { listRelatedValues } from "../../core/units/listRelatedValues";
import { useDecimalSeparator } from "../../hooks/useDecimalSeparator";
import { useSettings } from "../../hooks/useSettings";

/** Shows `input` in other units. A tap on a row calls `onSelectUnit` with its unit id. */
export function RelatedValues({ input, fromUnit, toUnit, onSelectUnit }) {
  const decimals = useSettings((settings) => settings.decimals);
  const decimalSeparator = useDecimalSeparator();
  const relatedValues = input === undefined ? [] : listRelatedValues(input, fromUnit.id, toUnit.id);
  if (relatedValues.length === 0) return null;

  return (
    <Section title="Also equals">
      <ListGroup>
        {relatedValues.map(({ unit, value }) => (
          <ListRow
            key={unit.id}
            label={unit.name}
            value={formatUnitValue(roundResult(value, decimals), unit, decimalSeparator)}
            trailingIcon={null}
            onPress={() => onSelectUnit(unit.id)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
