import { ToolStateScreen } from "./ToolStateScreen";

/** `extraActions` are Button props for what the tool can do without the camera. */
export function CameraBusyScreen({ onRetry, extraActions = [] }) {
  return (
    <ToolStateScreen
      icon="videocam-off-outline"
      title="The camera didn't start"
      message="Another app may be using it. End any video call or close that app, then try again."
      actions={[{ label: "Retry", onPress: onRetry }, ...extraActions]}
    />
  );
}
