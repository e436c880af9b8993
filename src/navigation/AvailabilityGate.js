import { useNavigation } from "@react-navigation/native";
import { ToolScreen } from "../components/ToolScreen";
import { ToolStateScreen } from "../components/ToolStateScreen";
import { useAvailability } from "../hooks/useAvailability";
import { useTool } from "../hooks/useTool";

const UNAVAILABLE_MESSAGES = {
  ar: "This tool measures with augmented reality, which this device doesn't support.",
  camera: "This tool needs a rear camera, and this device doesn't have one.",
  accelerometer: "This tool needs a motion sensor, and this device doesn't have one.",
  barometer: "This tool needs an air pressure sensor, and this device doesn't have one.",
  magnetometer: "This tool needs a magnetic field sensor, and this device doesn't have one.",
};

export function AvailabilityGate({ requirement, children }) {
  const { tool } = useTool();
  const { status, retryCheck } = useAvailability(requirement);

  if (status === "available") return children;
  if (status === "checking") return <ToolScreen />;
  if (status === "failed") {
    return (
      <ToolStateScreen
        icon={tool.id}
        title="Couldn't check this device"
        message="The device didn't say whether it can run this tool."
        actions={[{ label: "Retry", onPress: retryCheck }]}
      />
    );
  }
  if (requirement === "depthScanner") return <DepthScannerExplainer />;
  return (
    <ToolStateScreen icon={tool.id} title="Not available on this device" message={UNAVAILABLE_MESSAGES[requirement]} />
  );
}

function DepthScannerExplainer() {
  const navigation = useNavigation();
  return (
    <ToolStateScreen
      icon="roomScanner"
      title="Needs a depth scanner"
      message={
        "Scanning walls takes the LiDAR sensor of an iPhone Pro or iPad Pro.\n\n" +
        "You can still quote a room: trace its floor with Area, save it, then open Materials and add the ceiling " +
        "height, doors and windows."
      }
      actions={[{ label: "Trace the floor with Area", onPress: () => navigation.replace("area") }]}
    />
  );
}
