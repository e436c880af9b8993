import { useState } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { CameraBusyScreen } from "../../components/CameraBusyScreen";
import { Icon } from "../../components/Icon";
import { SaveButton } from "../../components/SaveButton";
import { Text } from "../../components/Text";
import { ToolScreen } from "../../components/ToolScreen";
import { UnsavedResultGuard } from "../../components/UnsavedResultGuard";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useSaveRecord } from "../../hooks/useSaveRecord";
import { FingerGuide } from "./FingerGuide";
import { describeState } from "./heartRateText";
import { PulseDial } from "./PulseDial";
import { PulseWaveform } from "./PulseWaveform";
import { RestingRangeCard } from "./RestingRangeCard";
import { useHeartRate } from "./useHeartRate";

export function HeartRateScreen() {
  const { camera, state, waveformStore, startReading, cancelReading } = useHeartRate();
  if (camera.status === "busy") return <CameraBusyScreen onRetry={camera.retryStart} />;

  const hasWaveform = state.phase === "recording" || state.phase === "result";
  return (
    <ToolScreen footer={<Actions state={state} onStart={startReading} onCancel={cancelReading} />}>
      <PulseDial state={state} preview={camera.preview} waveformStore={waveformStore} />
      <Status {...describeState(state, camera.features?.hasTorch ?? true)} />
      <MedicalNotice />
      {state.phase === "result" && <RestingRangeCard rateBpm={state.rateBpm} />}
      {hasWaveform ? <PulseWaveform waveformStore={waveformStore} /> : <FingerGuide />}
    </ToolScreen>
  );
}

function Status({ title, message, announcement = title }) {
  useAnnouncement(announcement);
  return (
    <View className="items-center gap-1">
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Text tone="secondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}

function MedicalNotice() {
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon name="information-circle-outline" size={16} tone="secondary" />
      <Text variant="caption" tone="secondary" className="shrink">
        This is not a medical device.
      </Text>
    </View>
  );
}

function Actions({ state: { phase, rateBpm }, onStart, onCancel }) {
  if (phase === "stopped") return <Button label="Start" className="flex-1" onPress={onStart} />;
  if (phase === "failed") return <Button label="Try again" className="flex-1" onPress={onStart} />;
  if (phase !== "result") return <Button label="Cancel" variant="secondary" className="flex-1" onPress={onCancel} />;
  return <ResultButtons rateBpm={rateBpm} onStart={onStart} />;
}

function ResultButtons({ rateBpm, onStart }) {
  const openSaveSheet = useSaveRecord();
  const [isSaved, setIsSaved] = useState(false);
  const values = [{ label: "Heart rate", value: rateBpm, unit: "BPM" }];
  const handleSave = () => openSaveSheet({ values, onSaved: () => setIsSaved(true) });

  return (
    <>
      <Button label="New reading" variant="secondary" className="flex-1" onPress={onStart} />
      <SaveButton isSaved={isSaved} className="flex-1" onPress={handleSave} />
      <UnsavedResultGuard hasUnsavedResult={!isSaved} />
    </>
  );
}
