import { View } from "react-native";
import { PanelButton } from "../../components/PanelButton";
import { SaveButton } from "../../components/SaveButton";
import { SliderRow } from "../../components/SliderRow";
import { DEFAULT_MIN_SIZE, DEFAULT_SENSITIVITY, MAX_MIN_SIZE } from "../../core/counting/detectionOptions";
import { CountReadout } from "./CountReadout";

const SLIDER_LABEL_CLASS_NAME = "min-w-[5.75rem]";
// The minimum size grows with the square of the slider's position, which gives small objects more of its travel.
const DEFAULT_SIZE_POSITION = Math.sqrt(DEFAULT_MIN_SIZE / MAX_MIN_SIZE);

export function CountPanel({ detection, markEditor, isSaved, onRetake, onPickPhoto, onSave }) {
  const canSave = detection.status !== "running" && markEditor.marks.length > 0;

  return (
    <>
      <View>
        <CountReadout detection={detection} markEditor={markEditor} />
        <SliderRow
          label="Sensitivity"
          labelClassName={SLIDER_LABEL_CLASS_NAME}
          value={DEFAULT_SENSITIVITY}
          step={0.05}
          onValueChange={detection.setSensitivity}
        />
        <SliderRow
          label="Minimum size"
          labelClassName={SLIDER_LABEL_CLASS_NAME}
          value={DEFAULT_SIZE_POSITION}
          step={0.02}
          onValueChange={(position) => detection.setMinSize(MAX_MIN_SIZE * position ** 2)}
        />
      </View>
      <View className="flex-row gap-2">
        {onRetake && <PanelButton icon="camera-outline" label="Retake" className="px-2.5" onPress={onRetake} />}
        <PanelButton icon="images-outline" label="Photos" className="px-2.5" onPress={onPickPhoto} />
        <SaveButton isSaved={isSaved} className="flex-1" isDisabled={!canSave} onPress={onSave} />
      </View>
    </>
  );
}
