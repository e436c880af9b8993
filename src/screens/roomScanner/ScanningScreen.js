import { useEffect, useState } from "react";
import { ActivityIndicator, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../components/Button";
import { CameraToolScreen } from "../../components/CameraToolScreen";
import { PanelHint } from "../../components/PanelHint";
import { StatusChip } from "../../components/StatusChip";
import { useServices } from "../../hooks/useServices";
import { ScanExitGuard } from "./ScanExitGuard";
import { useRoomScan } from "./useRoomScan";

// RoomPlan reports no walls until the end, so the time spent scanning stands for progress.
const PROGRESS_DELAY_MS = 4000;
// RoomPlan draws its model of the room at the bottom of its view, so the view ends above the panel.
const PANEL_CLEARANCE_PT = 134;

const STATUS_CHIPS = {
  starting: { label: "Starting the camera" },
  scanning: { label: "Scanning", tone: "success" },
  processing: { label: "Processing" },
};

export function ScanningScreen({ onEnd }) {
  const { roomScanner } = useServices();
  const insets = useSafeAreaInsets();
  const { phase, finishScan } = useRoomScan(onEnd);
  const [hasProgress, setHasProgress] = useState(false);
  const isProcessing = phase === "processing";

  useEffect(() => {
    if (phase !== "scanning") return undefined;
    const timer = setTimeout(() => setHasProgress(true), PROGRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  const background = (
    <View
      className="flex-1 overflow-hidden rounded-b-panel"
      style={{ marginBottom: insets.bottom + PANEL_CLEARANCE_PT }}
    >
      <roomScanner.View />
      {phase !== "scanning" && (
        <View className="absolute inset-0 items-center justify-center bg-black/50">
          <ActivityIndicator size="large" color="white" />
        </View>
      )}
    </View>
  );

  const panel = (
    <>
      <PanelHint message={getHint(isProcessing, hasProgress)} />
      <Button label="Finish" icon="checkmark" isDisabled={phase !== "scanning"} onPress={finishScan} />
    </>
  );

  return (
    <CameraToolScreen background={background} panel={panel}>
      <View pointerEvents="none" className="px-4 pt-1">
        <StatusChip isOverlay {...STATUS_CHIPS[phase]} />
      </View>
      <ScanExitGuard hasProgress={hasProgress || isProcessing} />
    </CameraToolScreen>
  );
}

function getHint(isProcessing, hasProgress) {
  if (isProcessing) return "Drawing your floor plan…";
  return hasProgress ? "Tap Finish when every wall is outlined" : "Move slowly along each wall";
}
