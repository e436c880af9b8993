import { useRef } from "react";
import { View } from "react-native";
import { CameraBusyScreen } from "../../components/CameraBusyScreen";
import { CameraToolScreen } from "../../components/CameraToolScreen";
import { StatusChip } from "../../components/StatusChip";
import { ZoomableImage } from "../../components/ZoomableImage";
import { LiveImage } from "./LiveImage";
import { MagnifierPanel } from "./MagnifierPanel";
import { useMagnifier } from "./useMagnifier";

export function MagnifierScreen() {
  const magnifier = useMagnifier();
  const imageRef = useRef(null);
  const { camera, still } = magnifier;

  if (camera.status === "busy") return <CameraBusyScreen onRetry={camera.retryStart} />;

  const background = still ? (
    <ZoomableImage ref={imageRef} image={still} label="Frozen image" resizeMode="cover" />
  ) : (
    <LiveImage camera={camera} onPinch={magnifier.multiplyZoom} />
  );
  const panel = <MagnifierPanel magnifier={magnifier} onZoomStill={(factor) => imageRef.current.zoomImage(factor)} />;

  return (
    <CameraToolScreen background={background} panel={panel}>
      <View pointerEvents="none" className="px-4 pt-1">
        {still && <StatusChip isOverlay icon="pause" label="Frozen" />}
        {!still && camera.status === "starting" && <StatusChip isOverlay label="Starting the camera" />}
      </View>
    </CameraToolScreen>
  );
}
