import { useState } from "react";
import { ToolStateScreen } from "../../components/ToolStateScreen";
import { FloorPlanScreen } from "./FloorPlanScreen";
import { ScanningScreen } from "./ScanningScreen";

const PROBLEM_STATES = {
  tooFewWalls: {
    icon: "roomScanner",
    title: "Too few walls for a plan",
    message: "A plan needs at least three walls. Keep scanning until each one is outlined.",
  },
  interrupted: {
    icon: "pause-circle-outline",
    title: "The scan was interrupted",
    message: "The camera stops when you leave Handspan. Keep the app open until you tap Finish.",
  },
  scanFailed: {
    icon: "alert-circle-outline",
    title: "The scan stopped",
    message:
      "Turn the lights on, close any other app that uses the camera, and scan one room at a time. " +
      "If the phone is hot, let it cool first.",
  },
  processingFailed: {
    icon: "alert-circle-outline",
    title: "Couldn't draw the plan",
    message: "The scan couldn't be turned into walls. Move slowly, and keep the top and bottom of each wall in view.",
  },
};

export function RoomScannerScreen() {
  const [outcome, setOutcome] = useState(null);
  const handleScanAgain = () => setOutcome(null);

  if (!outcome) return <ScanningScreen onEnd={setOutcome} />;
  if (outcome.plan) return <FloorPlanScreen plan={outcome.plan} onScanAgain={handleScanAgain} />;
  return (
    <ToolStateScreen
      {...PROBLEM_STATES[outcome.problem]}
      actions={[{ label: "Scan again", onPress: handleScanAgain }]}
    />
  );
}
