import { useStore } from "zustand";
import { Button } from "../../components/Button";
import { ListGroup } from "../../components/List";
import { SensorSilentScreen } from "../../components/SensorSilentScreen";
import { StateView } from "../../components/StateView";
import { SwitchRow } from "../../components/SwitchRow";
import { ToolScreen } from "../../components/ToolScreen";
import { useSaveRecord } from "../../hooks/useSaveRecord";
import { useSettings } from "../../hooks/useSettings";
import { MetalInstrument } from "./MetalInstrument";
import { createMetalDraft } from "./metalText";
import { useMetalDetector } from "./useMetalDetector";

export function MetalDetectorScreen() {
  const { isSilent, restartSensor, metalStore, isVibrationOn, setVibration, calibrateBaseline } = useMetalDetector();
  const hasReading = useStore(metalStore, ({ reading }) => reading !== null);
  const areHapticsOn = useSettings((settings) => settings.haptics);
  const openSaveSheet = useSaveRecord();

  if (isSilent) return <SensorSilentScreen kind="magnetometer" onRetry={restartSensor} />;

  const buttonProps = { className: "flex-1", isDisabled: !hasReading };
  const footer = (
    <>
      <Button {...buttonProps} label="Calibrate" variant="secondary" onPress={calibrateBaseline} />
      <Button {...buttonProps} label="Save" onPress={() => openSaveSheet(createMetalDraft(metalStore.getState()))} />
    </>
  );

  return (
    <ToolScreen footer={footer}>
      {hasReading ? (
        <MetalInstrument metalStore={metalStore} />
      ) : (
        <StateView title="Reading the background" message="Hold the phone away from metal for a moment." />
      )}
      <ListGroup>
        <SwitchRow
          label="Vibrate on metal"
          caption={areHapticsOn ? undefined : "Haptics are off in Settings"}
          value={isVibrationOn}
          onChange={setVibration}
        />
      </ListGroup>
    </ToolScreen>
  );
}
