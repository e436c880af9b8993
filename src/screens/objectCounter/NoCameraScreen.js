import { ToolStateScreen } from "../../components/ToolStateScreen";

/** Offers the photo picker, and the way to the camera if the device `hasCamera` but lacks the `permission`. */
export function NoCameraScreen({ hasCamera, permission, pickAction }) {
  const permissionAction =
    permission.status === "denied"
      ? { label: "Open Settings", variant: "secondary", onPress: permission.openSettings }
      : { label: "Allow the camera", variant: "secondary", onPress: permission.requestAccess };
  const reason = hasCamera ? "Camera access is off" : "This device has no rear camera";

  return (
    <ToolStateScreen
      icon="images-outline"
      title="Count from a photo"
      message={`${reason}, but you can count the objects in a photo from your library.`}
      actions={hasCamera ? [pickAction, permissionAction] : [pickAction]}
    />
  );
}
