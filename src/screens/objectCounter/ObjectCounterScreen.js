import { useEffect, useEffectEvent } from "react";
import { ToolScreen } from "../../components/ToolScreen";
import { useAvailability } from "../../hooks/useAvailability";
import { usePermission } from "../../hooks/usePermission";
import { CaptureView } from "./CaptureView";
import { CountView } from "./CountView";
import { NoCameraScreen } from "./NoCameraScreen";
import { usePhotoSource } from "./usePhotoSource";

/** A photo from the library needs no camera, so this screen checks the camera and its permission itself. */
export function ObjectCounterScreen() {
  const photoSource = usePhotoSource();
  const permission = usePermission("camera");
  const availability = useAvailability("camera");
  const isChecking = permission.status === "checking" || availability.status === "checking";
  // After a failed check, the camera's own start reports whether it works.
  const hasCamera = availability.status !== "unavailable";
  const canUseCamera = hasCamera && permission.status === "granted";

  // The only way here without the permission is the gate's "Choose a photo instead".
  const handleChecked = useEffectEvent(() => {
    if (permission.status !== "granted") photoSource.pickPhoto();
  });
  useEffect(() => {
    if (!isChecking) handleChecked();
  }, [isChecking]);

  if (isChecking) return <ToolScreen />;
  if (photoSource.photo) {
    return <CountView key={photoSource.photo.uri} photoSource={photoSource} canRetake={canUseCamera} />;
  }

  const pickAction = { label: "Choose a photo", isBusy: photoSource.isLoading, onPress: photoSource.pickPhoto };
  if (canUseCamera) return <CaptureView photoSource={photoSource} pickAction={pickAction} />;
  return <NoCameraScreen hasCamera={hasCamera} permission={permission} pickAction={pickAction} />;
}
