import { StatRow } from "../../components/StatRow";
import { formatValueParts } from "../../core/format/formatValue";
import { MISSING_QUANTITY_TEXT } from "../../core/materials/describeMaterials";
import { useFormatOptions } from "../../hooks/useSettings";

/** The floor and wall areas of RoomQuantities, followed by any `extraItems` of a StatRow. */
export function QuantityStats({ quantities, extraItems = [] }) {
  const formatOptions = useFormatOptions();
  const formatArea = (value) =>
    value === null ? { number: MISSING_QUANTITY_TEXT } : formatValueParts({ value, unit: "m²" }, formatOptions);
  const floor = { label: "Floor", ...formatArea(quantities.floorAreaM2) };
  const walls = { label: "Net walls", ...formatArea(quantities.wallAreaM2) };
  return <StatRow items={[floor, walls, ...extraItems]} />;
}
