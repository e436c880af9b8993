import { useState } from "react";
import { ListGroup, ListRow } from "../../components/List";
import { formatAdjustment } from "../../core/audio/formatSound";
import { useSettings } from "../../hooks/useSettings";
import { MeterSettingsSheet } from "./MeterSettingsSheet";

export function MeterSettingsRow({ sessionStore }) {
  const weighting = useSettings((settings) => settings.soundWeighting);
  const adjustmentDb = useSettings((settings) => settings.soundAdjustmentDb);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          label="Weighting and calibration"
          value={`${weighting} · ${formatAdjustment(adjustmentDb)}`}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && <MeterSettingsSheet sessionStore={sessionStore} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
