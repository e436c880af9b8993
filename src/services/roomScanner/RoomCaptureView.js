import { StyleSheet } from "react-native";
import { useStore } from "zustand";

/** Mounts RoomPlan's own view, which draws the camera image, the walls and coaching, while `store` holds a capture. */
export function RoomCaptureView({ store }) {
  const { capture, phase } = useStore(store);
  if (!capture) return null;

  // The library is not linked on Android, where importing it throws. A capture never exists there.
  const { RoomPlanView } = require("expo-roomplan");
  return (
    <RoomPlanView
      style={StyleSheet.absoluteFill}
      running={phase !== "stopping"}
      // Any defined value ends the scan and starts the export.
      finishTrigger={phase === "finishing" ? 1 : undefined}
      exportOnFinish
      sendFileLoc
      onStatus={({ nativeEvent }) => capture.handleStatus(nativeEvent)}
      onExported={({ nativeEvent }) => capture.handleExport(nativeEvent)}
    />
  );
}
