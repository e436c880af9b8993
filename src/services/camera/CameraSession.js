import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { Camera, useCameraDevice, useCameraDevices } from "react-native-vision-camera";
import { createControls, MACRO_DEVICE_TYPES } from "./createControls";

const START_TIMEOUT_MS = 8000;

/** Returns the rear device, or undefined while the devices load. The default one is the main lens. */
function useRearDevice(needsMacro) {
  const defaultDevice = useCameraDevice("back");
  const devices = useCameraDevices();
  if (!needsMacro || Platform.OS !== "ios") return defaultDevice;

  const macroDevices = MACRO_DEVICE_TYPES.map((type) => devices.find((device) => device.type === type));
  return macroDevices.find(Boolean) ?? defaultDevice;
}

/** Runs VisionCamera with `outputs` and `constraints`. `ref` receives the commands, or null unless it is running. */
export function CameraSession({
  captureMode,
  outputs,
  constraints,
  captureStill,
  isTorchOn,
  zoom,
  onStateChange,
  ref,
}) {
  const device = useRearDevice(captureMode === "magnifier");
  const cameraRef = useRef(null);
  // Null until `onStarted`, because Android rejects every command before it.
  const [controls, setControls] = useState(null);
  useImperativeHandle(ref, () => controls && { ...controls, captureStill }, [controls, captureStill]);

  useEffect(() => {
    if (controls) return undefined;
    onStateChange({ status: "starting" });
    const timer = setTimeout(() => onStateChange({ status: "busy" }), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [controls, onStateChange]);

  useEffect(() => {
    if (!controls) return undefined;
    // On iOS, the previous tool's lock stays on the shared device.
    controls.unlockMetering();
    onStateChange({ status: "running", features: controls.features });
    return controls.releaseControls;
  }, [controls, onStateChange]);

  useEffect(() => {
    controls?.setZoom(zoom);
  }, [controls, zoom]);

  useEffect(() => {
    controls?.setTorch(isTorchOn);
  }, [controls, isTorchOn]);

  // A native event can arrive after the unmount, when it would affect the next session.
  function handleStart() {
    if (cameraRef.current) setControls(createControls(cameraRef.current));
  }

  function handleFailure() {
    if (cameraRef.current) onStateChange({ status: "busy" });
  }

  // Android reports a camera in use as an interruption with the reason "unknown".
  function handleInterruption(reason) {
    if (reason !== "video-device-not-available-in-background") handleFailure();
  }

  if (!device) return null;
  return (
    <Camera
      ref={cameraRef}
      isActive
      device={device}
      outputs={outputs}
      constraints={constraints}
      orientationSource="interface"
      // Android's default SurfaceView ignores rounded corners and screen transitions.
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
      onStarted={handleStart}
      onStopped={() => setControls(null)}
      onInterruptionStarted={handleInterruption}
      onError={handleFailure}
    />
  );
}
