import { useState } from "react";
import { IconWell } from "../../components/IconWell";
import { ListGroup } from "../../components/List";
import { listMaterialRows } from "../../core/materials/describeMaterials";
import { useSettings } from "../../hooks/useSettings";
import { QuantityRow } from "./QuantityRow";
import { FlooringRateSheet, PaintRateSheet } from "./RateSheets";

const ICONS = { flooring: "layers-outline", paint: "water-outline", baseboard: "distance" };
const RATE_SHEETS = { flooring: FlooringRateSheet, paint: PaintRateSheet };

/** The materials for RoomQuantities. A row with rates opens the sheet that edits them. */
export function MaterialList({ quantities }) {
  const settings = useSettings((value) => value);
  const [editedId, setEditedId] = useState(null);
  const RateSheet = RATE_SHEETS[editedId];

  return (
    <>
      <ListGroup>
        {listMaterialRows(quantities, settings).map(({ id, label, caption, amount }) => (
          <QuantityRow
            key={id}
            leading={<IconWell name={ICONS[id]} />}
            label={label}
            value={amount}
            caption={caption}
            onPress={id in RATE_SHEETS ? () => setEditedId(id) : undefined}
          />
        ))}
      </ListGroup>
      {RateSheet && <RateSheet settings={settings} onClose={() => setEditedId(null)} />}
    </>
  );
}
