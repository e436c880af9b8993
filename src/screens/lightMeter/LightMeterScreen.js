import { useState } from "react";
import { PermissionGate } from "../../components/PermissionGate";
import { ToolScreen } from "../../components/ToolScreen";
import { useAvailability } from "../../hooks/useAvailability";
import { CameraMeter } from "./CameraMeter";
import { SensorMeter } from "./SensorMeter";

const CAMERA_PERMISSION = {
  kind: "camera",
  reason: "The light meter works out brightness from the camera's exposure.",
};

/** Starts on the ambient light sensor where there is one. It needs no permission, so only the camera is gated. */
export function LightMeterScreen() {
  const { status: sensorStatus } = useAvailability("light");
  const [prefersCamera, setPrefersCamera] = useState(false);
  const [heldUncalibratedLx, setHeldUncalibratedLx] = useState(null);
  if (sensorStatus === "checking") return <ToolScreen />;

  function switchSource() {
    setPrefersCamera(!prefersCamera);
    // Reflected and incident readings are not comparable.
    setHeldUncalibratedLx(null);
  }

  const hasSensor = sensorStatus === "available";
  const switchLabel = prefersCamera ? "Use the light sensor" : "Use the camera";
  const instrumentProps = {
    switchActions: hasSensor ? [{ label: switchLabel, variant: "secondary", onPress: switchSource }] : [],
    heldUncalibratedLx,
    onHoldChange: setHeldUncalibratedLx,
  };

  if (hasSensor && !prefersCamera) return <SensorMeter {...instrumentProps} />;
  return (
    <PermissionGate permission={CAMERA_PERMISSION} extraActions={instrumentProps.switchActions}>
      <CameraMeter {...instrumentProps} />
    </PermissionGate>
  );
}
