import { Button } from "../../components/Button";
import { MicrophoneFailureScreen } from "../../components/MicrophoneFailureScreen";
import { ToolScreen } from "../../components/ToolScreen";
import { LevelGauge } from "./LevelGauge";
import { MeterSettingsRow } from "./MeterSettingsRow";
import { SessionOverview } from "./SessionOverview";
import { useDecibelMeter } from "./useDecibelMeter";

export function DecibelMeterScreen() {
  const { microphone, sessionStore, unit, hasReading, resetSession, saveSession } = useDecibelMeter();
  const saveAction = { label: "Save session", onPress: saveSession };

  if (microphone.failure) {
    return (
      <MicrophoneFailureScreen
        failure={microphone.failure}
        onRetry={microphone.restartMicrophone}
        extraActions={hasReading ? [{ ...saveAction, variant: "secondary" }] : []}
      />
    );
  }

  // Reset plays no haptic, because the microphone would measure the vibration.
  const footer = (
    <>
      <Button label="Reset" variant="secondary" className="flex-1" onPress={resetSession} />
      <Button {...saveAction} className="flex-1" isDisabled={!hasReading} />
    </>
  );

  return (
    <ToolScreen footer={footer}>
      <LevelGauge sessionStore={sessionStore} unit={unit} isLive={microphone.isLive} />
      <SessionOverview sessionStore={sessionStore} />
      <MeterSettingsRow sessionStore={sessionStore} />
    </ToolScreen>
  );
}
