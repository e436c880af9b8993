import { View } from "react-native";
import { FreezeButton } from "../../components/FreezeButton";
import { PanelButton } from "../../components/PanelButton";
import { PanelHint } from "../../components/PanelHint";
import { SaveButton } from "../../components/SaveButton";
import { SliderRow } from "../../components/SliderRow";
import { ZOOM_STEP_FACTOR } from "../../components/ZoomableImage";
import { convertToSliderPosition, convertToZoom, formatZoom } from "./zoomScale";

/** `magnifier` is the result of useMagnifier. `onZoomStill(factor)` zooms the frozen image. */
export function MagnifierPanel({ magnifier, onZoomStill }) {
  const freezeButton = (
    <FreezeButton
      isFrozen={magnifier.still !== null}
      canFreeze={magnifier.camera.status === "running"}
      onFreeze={magnifier.freezeImage}
      onResume={magnifier.resumeImage}
    />
  );
  if (magnifier.still) return <FrozenControls magnifier={magnifier} freezeButton={freezeButton} onZoom={onZoomStill} />;
  return <LiveControls magnifier={magnifier} freezeButton={freezeButton} />;
}

function LiveControls({ magnifier, freezeButton }) {
  const { camera, zoom, maxZoom } = magnifier;
  const { hasTorch = false, hasStabilization = false } = camera.features ?? {};
  const limitation = camera.features && describeMissingFeatures(camera.features);

  return (
    <>
      {limitation && <PanelHint message={limitation} />}
      <SliderRow
        label="Zoom"
        valueText={formatZoom(zoom)}
        value={convertToSliderPosition(zoom, maxZoom)}
        isDisabled={!camera.features || maxZoom === 1}
        onValueChange={(position) => magnifier.setZoom(convertToZoom(position, maxZoom))}
      />
      <View className="flex-row items-center gap-2">
        <PanelButton
          icon="flashlight-outline"
          label="Torch"
          className="flex-1"
          isOn={magnifier.isTorchOn}
          isDisabled={!hasTorch}
          onPress={magnifier.toggleTorch}
        />
        {freezeButton}
        <PanelButton
          icon="hand-left-outline"
          label="Stabilize"
          className="flex-1"
          isOn={hasStabilization && magnifier.isStabilized}
          isDisabled={!hasStabilization}
          onPress={magnifier.toggleStabilization}
        />
      </View>
    </>
  );
}

function FrozenControls({ magnifier, freezeButton, onZoom }) {
  return (
    <>
      <PanelHint message="Pinch to zoom, drag to move" />
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row gap-1.5">
          <PanelButton
            icon="remove"
            label="Out"
            aria-label="Zoom out"
            className="flex-1"
            onPress={() => onZoom(1 / ZOOM_STEP_FACTOR)}
          />
          <PanelButton
            icon="add"
            label="In"
            aria-label="Zoom in"
            className="flex-1"
            onPress={() => onZoom(ZOOM_STEP_FACTOR)}
          />
        </View>
        {freezeButton}
        <View className="flex-1">
          <SaveButton isSaved={magnifier.isSaved} variant="tinted" onPress={magnifier.saveImage} />
        </View>
      </View>
    </>
  );
}

/** Returns why some controls are disabled, or null if the camera has every feature. */
function describeMissingFeatures({ maxZoom, hasTorch, hasStabilization, hasFocus }) {
  const names = [
    maxZoom === 1 && "zoom",
    !hasTorch && "torch",
    !hasStabilization && "stabilization",
    !hasFocus && "tap to focus",
  ].filter(Boolean);
  if (names.length === 0) return null;
  const list = names.length === 1 ? names[0] : `${names.slice(0, -1).join(", ")} or ${names.at(-1)}`;
  return `This camera has no ${list}`;
}
