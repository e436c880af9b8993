import { useState } from "react";
import { View } from "react-native";
import { IconButton } from "../../components/IconButton";
import { ListGroup, ListRow } from "../../components/List";
import { formatAdjustment } from "../../core/audio/formatSound";
import { useIsCompact } from "../../hooks/useIsCompact";
import { useSettings } from "../../hooks/useSettings";
import { MeterSettingsSheet } from "./MeterSettingsSheet";

/** A row, or an icon beside the gauge on a screen that is too short for the row. */
export function MeterSettingsButton({ sessionStore }) {
  const weighting = useSettings((settings) => settings.soundWeighting);
  const adjustmentDb = useSettings((settings) => settings.soundAdjustmentDb);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCompact = useIsCompact();
  const buttonProps = { label: "Weighting and calibration", onPress: () => setIsSheetOpen(true) };

  return (
    <>
      {isCompact ? (
        <View className="absolute right-4 top-1">
          <IconButton icon="options-outline" {...buttonProps} />
        </View>
      ) : (
        <ListGroup>
          <ListRow value={`${weighting} · ${formatAdjustment(adjustmentDb)}`} {...buttonProps} />
        </ListGroup>
      )}
      {isSheetOpen && <MeterSettingsSheet sessionStore={sessionStore} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
