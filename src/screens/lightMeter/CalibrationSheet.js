import { CalibrationCard } from "../../components/CalibrationCard";
import { fitReadoutSize, Readout } from "../../components/Readout";
import { Sheet } from "../../components/Sheet";
import { formatStops } from "../../core/light/formatExposure";
import { applyCalibration } from "../../core/light/illuminance";
import { MAX_LIGHT_CALIBRATION_STOPS } from "../../core/settings/lightSettings";
import { useSettings, useUpdateSettings } from "../../hooks/useSettings";
import { formatLightParts } from "./lightText";

const STEP_STOPS = 0.1;
const READOUT_WIDTH_PT = 160;

/** Adjusts the calibration of one LightSource. */
export function CalibrationSheet({ source, onClose }) {
  const stopsBySource = useSettings((settings) => settings.lightCalibrationStops);
  const updateSettings = useUpdateSettings();

  function renderReading(calibrationStops) {
    const parts = formatLightParts(applyCalibration(source.uncalibratedLx, calibrationStops), "lx");
    return <Readout {...parts} size={fitReadoutSize(parts, READOUT_WIDTH_PT, 36)} />;
  }

  return (
    <Sheet title={source.name} onClose={onClose}>
      <CalibrationCard
        hint="In steady light, adjust until this agrees with a meter you trust. One stop doubles the reading."
        value={stopsBySource[source.id]}
        limit={MAX_LIGHT_CALIBRATION_STOPS}
        step={STEP_STOPS}
        formatAdjustment={formatStops}
        renderReading={renderReading}
        onChange={(stops) => updateSettings({ lightCalibrationStops: { ...stopsBySource, [source.id]: stops } })}
      />
    </Sheet>
  );
}
