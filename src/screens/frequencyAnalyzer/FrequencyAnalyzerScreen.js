import { useState } from "react";
import { useStore } from "zustand";
import { Button } from "../../components/Button";
import { MicrophoneFailureScreen } from "../../components/MicrophoneFailureScreen";
import { ToolScreen } from "../../components/ToolScreen";
import { useHaptics } from "../../hooks/useHaptics";
import { SpectrumDisplay } from "./SpectrumDisplay";
import { ToneReadout } from "./ToneReadout";
import { useFrequencyAnalyzer } from "./useFrequencyAnalyzer";
import { useSaveAnalysis } from "./useSaveAnalysis";

export function FrequencyAnalyzerScreen() {
  const [isPaused, setIsPaused] = useState(false);
  const { microphone, analysisStore } = useFrequencyAnalyzer(isPaused);
  const hasSpectrum = useStore(analysisStore, ({ frame }) => frame.intensities !== null);
  const saveAnalysis = useSaveAnalysis(analysisStore);
  const playHaptic = useHaptics();

  function handleTogglePause() {
    playHaptic("select");
    setIsPaused(!isPaused);
  }

  if (microphone.failure) {
    return <MicrophoneFailureScreen failure={microphone.failure} onRetry={microphone.restartMicrophone} />;
  }

  const footer = (
    <>
      <Button
        label={isPaused ? "Resume" : "Pause"}
        icon={isPaused ? "play" : "pause"}
        variant="secondary"
        className="flex-1"
        onPress={handleTogglePause}
      />
      <Button label="Save" className="flex-1" isDisabled={!hasSpectrum} onPress={saveAnalysis} />
    </>
  );

  return (
    <ToolScreen footer={footer}>
      <ToneReadout analysisStore={analysisStore} isPaused={isPaused} />
      <SpectrumDisplay analysisStore={analysisStore} />
    </ToolScreen>
  );
}
