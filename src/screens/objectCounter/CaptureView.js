import { useState } from "react";
import { View } from "react-native";
import { ActionButton } from "../../components/ActionButton";
import { CameraBusyScreen } from "../../components/CameraBusyScreen";
import { CameraToolScreen } from "../../components/CameraToolScreen";
import { PanelButton } from "../../components/PanelButton";
import { PanelHint } from "../../components/PanelHint";
import { StatusChip } from "../../components/StatusChip";
import { computeFrameCrop } from "../../core/counting/computeFrameCrop";
import { useCamera } from "../../hooks/useCamera";
import { useHaptics } from "../../hooks/useHaptics";
import { useViewSize } from "../../hooks/useViewSize";
import { FrameCorners } from "./FrameCorners";

/** `pickAction` holds the Button props that open the photo picker. */
export function CaptureView({ photoSource, pickAction }) {
  const { isLoading, pickPhoto, takePhoto } = photoSource;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [frame, setFrame] = useState(null);
  const [previewSize, handlePreviewLayout] = useViewSize();
  const camera = useCamera({ captureMode: "photo", isTorchOn });
  const playHaptic = useHaptics();

  /** A still extends beyond the preview, and anything that the user could not see there would be counted. */
  async function captureFramedStill() {
    const still = await camera.captureStill();
    return { uri: still.uri, cropRect: frame && computeFrameCrop(still, previewSize, frame) };
  }

  function handleCapture() {
    playHaptic("impact");
    takePhoto(captureFramedStill);
  }

  if (camera.status === "busy") {
    return <CameraBusyScreen onRetry={camera.retryStart} extraActions={[{ ...pickAction, variant: "secondary" }]} />;
  }

  const background = (
    <View testID="count-preview" className="flex-1" onLayout={handlePreviewLayout}>
      {camera.preview}
    </View>
  );

  const panel = (
    <>
      <PanelHint message="Frame the objects from above" />
      <View className="flex-row items-center justify-around">
        <PanelButton
          icon="images-outline"
          label="Photos"
          className="min-w-20"
          isDisabled={isLoading}
          onPress={pickPhoto}
        />
        <ActionButton
          icon="camera"
          label="Take photo and count"
          caption="Count"
          isDisabled={camera.status !== "running" || isLoading}
          onPress={handleCapture}
        />
        <PanelButton
          icon="flashlight-outline"
          label={camera.features?.hasTorch === false ? "No torch" : "Torch"}
          className="min-w-20"
          isOn={isTorchOn}
          isDisabled={!camera.features?.hasTorch}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );

  return (
    <CameraToolScreen background={background} panel={panel}>
      <FrameCorners onMeasure={setFrame} />
      <View pointerEvents="none" className="px-4 pt-3">
        {isLoading && <StatusChip isOverlay label="Preparing the photo" />}
        {!isLoading && camera.status === "starting" && <StatusChip isOverlay label="Starting the camera" />}
      </View>
    </CameraToolScreen>
  );
}
