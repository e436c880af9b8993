import { ListGroup, ListRow } from "../../components/List";
import { getUnitCategory } from "../../core/units/unitCategories";

/** With `hasCategoryNames`, each row also names the category of its unit. */
export function UnitList({ units, selectedUnit, hasCategoryNames = false, onSelect }) {
  return (
    <ListGroup>
      {units.map((unit) => (
        <ListRow
          key={unit.id}
          role="radio"
          aria-checked={unit === selectedUnit}
          label={unit.name}
          caption={hasCategoryNames ? getUnitCategory(unit.id).name : undefined}
          value={unit.symbol}
          tone={unit === selectedUnit ? "accent" : "primary"}
          trailingIcon={unit === selectedUnit ? "checkmark" : null}
          onPress={() => onSelect(unit.id)}
        />
      ))}
    </ListGroup>
  );
}
