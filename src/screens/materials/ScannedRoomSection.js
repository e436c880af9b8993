import { ListGroup, ListRow } from "../../components/List";
import { Section } from "../../components/Section";
import { formatLength } from "../../core/format/formatLength";
import { countOpenings } from "../../core/materials/roomQuantities";
import { useFormatOptions } from "../../hooks/useSettings";

/** The scanned figures that the materials of a `roomPlan` are based on. */
export function ScannedRoomSection({ roomPlan }) {
  const formatOptions = useFormatOptions();
  const otherOpeningCount = countOpenings(roomPlan, "opening");
  return (
    <Section title="From the scan">
      <ListGroup>
        <ListRow label="Walls" value={String(roomPlan.walls.length)} />
        <ListRow label="Ceiling height" value={formatLength(roomPlan.ceilingHeightM, formatOptions)} />
        <ListRow label="Doors" value={String(countOpenings(roomPlan, "door"))} />
        <ListRow label="Windows" value={String(countOpenings(roomPlan, "window"))} />
        {otherOpeningCount > 0 && <ListRow label="Other openings" value={String(otherOpeningCount)} />}
      </ListGroup>
    </Section>
  );
}
