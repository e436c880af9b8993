import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { SensorSilentScreen } from "../../components/SensorSilentScreen";
import { StateView } from "../../components/StateView";
import { ToolScreen } from "../../components/ToolScreen";
import { useSaveRecord } from "../../hooks/useSaveRecord";
import { useSettings } from "../../hooks/useSettings";
import { LevelCalibrationSheet } from "./LevelCalibrationSheet";
import { createLevelDraft } from "./levelText";
import { UprightInstrument } from "./UprightInstrument";
import { useLevel } from "./useLevel";

export function LevelScreen() {
  const [isCalibrating, setIsCalibrating] = useState(false);
  const level = useLevel({ isMuted: isCalibrating });
  const { levelStore, isHeld } = level;
  const hasReading = useStore(levelStore, ({ reading }) => reading !== null);
  const isZeroSet = useStore(levelStore, ({ reading }) => reading?.isZeroSet);
  const unitSystem = useSettings((settings) => settings.unitSystem);
  const openSaveSheet = useSaveRecord();

  if (level.isSilent) return <SensorSilentScreen kind="accelerometer" onRetry={level.restartSensor} />;

  const handleSave = () => openSaveSheet(createLevelDraft(level.captureReading(), unitSystem));
  const buttonProps = { className: "grow", isDisabled: !hasReading };
  const footer = (
    <>
      <Button {...buttonProps} label={isHeld ? "Resume" : "Hold"} variant="secondary" onPress={level.toggleHold} />
      <Button {...buttonProps} label="Set zero" variant="secondary" onPress={level.setZero} />
      <Button {...buttonProps} label="Save" onPress={handleSave} />
    </>
  );

  if (!hasReading) {
    return (
      <ToolScreen footer={footer}>
        <StateView title="Finding level" message="Lay the phone flat, or stand it on an edge." />
      </ToolScreen>
    );
  }

  return (
    <ToolScreen footer={footer}>
      <UprightInstrument levelStore={levelStore} isHeld={isHeld} />
      <View className="-my-1 flex-row flex-wrap justify-center gap-x-2">
        <Chip label="Calibrate" icon="sync" onPress={() => setIsCalibrating(true)} />
        {isZeroSet && <Chip label="Reset zero" icon="arrow-undo" onPress={level.resetZero} />}
      </View>
      {isCalibrating && <LevelCalibrationSheet levelStore={levelStore} onClose={() => setIsCalibrating(false)} />}
    </ToolScreen>
  );
}
