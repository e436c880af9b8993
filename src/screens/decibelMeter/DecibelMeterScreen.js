import { useState } from "react";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { MicrophoneFailureScreen } from "../../components/MicrophoneFailureScreen";
import { ToolScreen } from "../../components/ToolScreen";
import { UnsavedResultGuard } from "../../components/UnsavedResultGuard";
import { LevelGauge } from "./LevelGauge";
import { MeterSettingsButton } from "./MeterSettingsButton";
import { SessionOverview } from "./SessionOverview";
import { useDecibelMeter } from "./useDecibelMeter";

export function DecibelMeterScreen() {
  const { hasUnsavedResult, resetSession, ...meter } = useDecibelMeter();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  function handleConfirmReset() {
    setIsConfirmingReset(false);
    resetSession();
  }

  return (
    <>
      <MeterView {...meter} onReset={hasUnsavedResult ? () => setIsConfirmingReset(true) : resetSession} />
      {isConfirmingReset && (
        <ConfirmDialog
          title="Start a new session?"
          message="This session hasn't been saved yet."
          confirmLabel="Discard"
          cancelLabel="Keep measuring"
          onConfirm={handleConfirmReset}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
      <UnsavedResultGuard hasUnsavedResult={hasUnsavedResult} />
    </>
  );
}

function MeterView({ microphone, sessionStore, unit, hasReading, saveSession, onReset }) {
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
      <Button label="Reset" variant="secondary" className="flex-1" onPress={onReset} />
      <Button {...saveAction} className="flex-1" isDisabled={!hasReading} />
    </>
  );

  return (
    <ToolScreen footer={footer}>
      <LevelGauge sessionStore={sessionStore} unit={unit} isLive={microphone.isLive} />
      <SessionOverview sessionStore={sessionStore} />
      <MeterSettingsButton sessionStore={sessionStore} />
    </ToolScreen>
  );
}
