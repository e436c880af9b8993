import { useState } from "react";
import { ListGroup, ListRow } from "../../components/List";
import { Section } from "../../components/Section";
import { SegmentedControl } from "../../components/SegmentedControl";
import { formatLength } from "../../core/format/formatLength";
import { suggestRoomSetup } from "../../core/materials/materialDefaults";
import { getSurface } from "../../core/materials/roomQuantities";
import { useFormatOptions } from "../../hooks/useSettings";
import { useRecords } from "../../hooks/useStores";
import { LengthsSheet } from "./LengthsSheet";
import { OpeningsRow } from "./OpeningsRow";

const MAX_CEILING_HEIGHT_M = 20;
const SURFACE_OPTIONS = [
  { value: "floor", label: "Floor" },
  { value: "wall", label: "Wall" },
];

/** What an Area record cannot know by itself. `onChange` receives the changed fields of its `roomSetup`. */
export function RoomSetupSection({ record, onChange }) {
  const [isEditingHeight, setIsEditingHeight] = useState(false);
  const records = useRecords((state) => state.records);
  const formatOptions = useFormatOptions();
  const surface = getSurface(record);
  const { ceilingHeightM, doors, windows } = suggestRoomSetup(record, records, formatOptions.unitSystem);
  const heightRowProps = record.roomSetup?.ceilingHeightM
    ? { label: "Ceiling height", value: formatLength(ceilingHeightM, formatOptions) }
    : { label: "Add ceiling height", caption: "Needed for walls and paint", tone: "accent" };

  return (
    <Section title="Room">
      <ListGroup>
        <ListRow label="Measured on">
          <SegmentedControl
            label="Surface"
            className="-mr-1 min-w-36"
            options={SURFACE_OPTIONS}
            value={surface}
            onChange={(value) => onChange({ surface: value })}
          />
        </ListRow>
        {surface === "floor" && <ListRow {...heightRowProps} onPress={() => setIsEditingHeight(true)} />}
        <OpeningsRow noun="Door" openings={doors} onChange={(openings) => onChange({ doors: openings })} />
        <OpeningsRow noun="Window" openings={windows} onChange={(openings) => onChange({ windows: openings })} />
      </ListGroup>
      {isEditingHeight && (
        <LengthsSheet
          title="Ceiling height"
          lengths={[
            {
              name: "ceilingHeightM",
              label: "Floor to ceiling",
              lengthM: ceilingHeightM,
              maxLengthM: MAX_CEILING_HEIGHT_M,
            },
          ]}
          onSubmit={onChange}
          onClose={() => setIsEditingHeight(false)}
        />
      )}
    </Section>
  );
}
