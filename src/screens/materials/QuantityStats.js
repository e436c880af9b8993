import { StatRow } from "../../components/StatRow";
import { MISSING_VALUE_TEXT } from "../../core/format/formatNumber";
import { formatValueParts } from "../../core/format/formatValue";
import { useFormatOptions } from "../../hooks/useSettings";

/** The floor and wall areas of RoomQuantities, followed by any `extraItems` of a StatRow. */
export function QuantityStats({ quantities, extraItems = [] }) {
  const formatOptions = useFormatOptions();
  const formatArea = (value) =>
    value === null ? { number: MISSING_VALUE_TEXT } : formatValueParts({ value, unit: "m²" }, formatOptions);
  const floor = { label: "Floor", ...formatArea(quantities.floorAreaM2) };
  const walls = { label: "Net walls", ...formatArea(quantities.wallAreaM2) };
  return <StatRow items={[floor, walls, ...extraItems]} />;
}
