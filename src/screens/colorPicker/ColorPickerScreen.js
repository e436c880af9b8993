import { View } from "react-native";
import { CameraBusyScreen } from "../../components/CameraBusyScreen";
import { CameraToolScreen } from "../../components/CameraToolScreen";
import { StatusChip } from "../../components/StatusChip";
import { useViewSize } from "../../hooks/useViewSize";
import { ColorPickerPanel } from "./ColorPickerPanel";
import { FrozenImage } from "./FrozenImage";
import { SampleRing } from "./SampleRing";
import { useColorPicker } from "./useColorPicker";

export function ColorPickerScreen() {
  const picker = useColorPicker();
  const [viewSize, handleLayout] = useViewSize();
  const { camera, colorStore, still } = picker;

  if (camera.status === "busy" && !still) return <CameraBusyScreen onRetry={camera.retryStart} />;

  const background = (
    <View className="flex-1 items-center justify-center" onLayout={handleLayout}>
      {camera.preview}
      {still ? (
        <FrozenImage still={still} viewSize={viewSize} colorStore={colorStore} onRingMove={picker.sampleStill} />
      ) : (
        <View pointerEvents="none">
          <SampleRing colorStore={colorStore} imageHeightPt={viewSize.height} />
        </View>
      )}
    </View>
  );

  return (
    <CameraToolScreen background={background} panel={<ColorPickerPanel picker={picker} />}>
      <View pointerEvents="none" className="gap-1.5 px-4 pt-1">
        {listStatusChips(picker).map((chip) => (
          <StatusChip key={chip.label} isOverlay {...chip} />
        ))}
      </View>
    </CameraToolScreen>
  );
}

function listStatusChips({ camera, still, white }) {
  return [
    still && { icon: "move", label: "Drag or tap to move the ring" },
    !still && camera.status === "starting" && { label: "Starting the camera" },
    !still && camera.features?.hasTorch === false && { icon: "flash-off-outline", label: "This camera has no torch" },
    white.isLocking && { label: "Hold still on the white card" },
    white.color && { icon: "lock-closed", label: "Matched to your white card", tone: "success" },
  ].filter(Boolean);
}
