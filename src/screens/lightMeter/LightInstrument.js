import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { ListGroup, ListRow } from "../../components/List";
import { Notice } from "../../components/Notice";
import { ToolScreen } from "../../components/ToolScreen";
import { createLightDraft } from "../../core/light/createLightDraft";
import { formatStops } from "../../core/light/formatExposure";
import { applyCalibration, computeEv100 } from "../../core/light/illuminance";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useHaptics } from "../../hooks/useHaptics";
import { useSaveRecord } from "../../hooks/useSaveRecord";
import { useSettings } from "../../hooks/useSettings";
import { CalibrationSheet } from "./CalibrationSheet";
import { ExposureCard } from "./ExposureCard";
import { LightGauge } from "./LightGauge";
import { LightStatistics } from "./LightStatistics";

/**
 * @typedef {object} LightSource
 * @property {"camera" | "sensor"} id
 * @property {string} name
 * @property {string} aimHint
 * @property {React.ReactNode} thumbnail
 * @property {number | null} uncalibratedLx Null while there is no live reading.
 * @property {string} [warning]
 */

/**
 * The meter for a LightSource. `heldUncalibratedLx` is the reading last passed to `onHoldChange`, or null.
 * `switchActions` holds the {label, onPress} that changes to the other source, where there is one.
 */
export function LightInstrument({ source, switchActions, heldUncalibratedLx, onHoldChange }) {
  const calibrationStops = useSettings((settings) => settings.lightCalibrationStops[source.id]);
  const setup = useSettings((settings) => settings.lightExposureSetup);
  const openSaveSheet = useSaveRecord();
  const playHaptic = useHaptics();
  const [isCalibrating, setIsCalibrating] = useState(false);

  const liveLx = applyCalibration(source.uncalibratedLx, calibrationStops);
  const heldLx = applyCalibration(heldUncalibratedLx, calibrationStops);
  const displayedLx = heldLx ?? liveLx;
  const isHeld = heldLx !== null;
  useAnnouncement(isHeld ? `Holding about ${Math.round(heldLx)} lux` : null);

  function handleHold() {
    playHaptic("snap");
    onHoldChange(isHeld ? null : source.uncalibratedLx);
  }

  function handleSave() {
    openSaveSheet(createLightDraft(displayedLx, { setup, sourceName: source.name, calibrationStops }));
  }

  const buttonProps = { className: "flex-1", isDisabled: displayedLx === null };
  const footer = (
    <>
      <Button {...buttonProps} label={isHeld ? "Release" : "Hold"} variant="secondary" onPress={handleHold} />
      <Button {...buttonProps} label="Save" onPress={handleSave} />
    </>
  );

  return (
    <ToolScreen footer={footer}>
      {source.warning && <Notice message={source.warning} />}
      <ListGroup>
        <ListRow leading={source.thumbnail} label={source.name} caption={source.aimHint} />
        {switchActions.map(({ label, onPress }) => (
          <ListRow key={label} label={label} tone="accent" trailingIcon="swap-horizontal" onPress={onPress} />
        ))}
      </ListGroup>
      <View className="grow justify-center">
        <LightGauge liveLx={liveLx} heldLx={heldLx} />
      </View>
      <LightStatistics liveLx={liveLx} heldLx={heldLx} />
      <ExposureCard ev100={computeEv100(displayedLx)} />
      <ListGroup>
        <ListRow label="Calibration" value={formatStops(calibrationStops)} onPress={() => setIsCalibrating(true)} />
      </ListGroup>
      {isCalibrating && <CalibrationSheet source={source} onClose={() => setIsCalibrating(false)} />}
    </ToolScreen>
  );
}
