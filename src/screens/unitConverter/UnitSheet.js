import { Section } from "../../components/Section";
import { getUnit, getUnitCategory } from "../../core/units/unitCategories";
import { UnitList } from "./UnitList";
import { UnitSearchSheet } from "./UnitSearchSheet";

/** Lists the units in the category of `selectedUnit`, the common ones first. */
export function UnitSheet({ title, selectedUnit, onSelect, onClose }) {
  const category = getUnitCategory(selectedUnit.id);
  const commonUnits = category.commonUnitIds.map(getUnit);
  const otherUnits = category.units.filter((unit) => !commonUnits.includes(unit));

  function handleSelect(unitId) {
    onClose();
    onSelect(unitId);
  }

  return (
    <UnitSearchSheet
      title={title}
      category={category}
      selectedUnit={selectedUnit}
      onSelectUnit={handleSelect}
      onClose={onClose}
    >
      <Section title={category.name}>
        <UnitList units={commonUnits} selectedUnit={selectedUnit} onSelect={handleSelect} />
      </Section>
      {otherUnits.length > 0 && (
        <Section title="More units">
          <UnitList units={otherUnits} selectedUnit={selectedUnit} onSelect={handleSelect} />
        </Section>
      )}
    </UnitSearchSheet>
  );
}
