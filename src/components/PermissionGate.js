import { useState } from "react";
import { StatusChip } from "./StatusChip";
import { ToolScreen } from "./ToolScreen";
import { ToolStateScreen } from "./ToolStateScreen";
import { usePermission } from "../hooks/usePermission";

const MOTION_TEXT = {
  icon: "compass-outline",
  requestTitle: "Allow motion sensors",
  deniedTitle: "Motion access is off",
  settingName: "Motion & Fitness",
  privacyNote: "Readings stay on this device",
};

const TEXT_BY_KIND = {
  camera: {
    icon: "camera-outline",
    requestTitle: "Allow the camera",
    deniedTitle: "Camera access is off",
    settingName: "Camera",
    privacyNote: "Images stay on this device",
  },
  microphone: {
    icon: "mic-outline",
    requestTitle: "Allow the microphone",
    deniedTitle: "Microphone access is off",
    settingName: "Microphone",
    privacyNote: "Sound is never recorded or sent",
  },
  motion: MOTION_TEXT,
  barometer: MOTION_TEXT,
};

/** Mounts `children` once `permission` (see the Tool type) is granted. `extraActions` are Button props. */
export function PermissionGate({ permission, extraActions = [], children }) {
  const { status, requestAccess, openSettings } = usePermission(permission.kind);
  const [isSkipped, setIsSkipped] = useState(false);

  if (status === "granted" || isSkipped) return children;
  if (status === "checking") return <ToolScreen />;

  const text = TEXT_BY_KIND[permission.kind];
  const skipActions = permission.skipLabel
    ? [{ label: permission.skipLabel, variant: "secondary", onPress: () => setIsSkipped(true) }]
    : [];

  if (status === "denied") {
    return (
      <ToolStateScreen
        icon={text.icon}
        title={text.deniedTitle}
        message={`${permission.reason} Turn on ${text.settingName} for Handspan in Settings, then come back.`}
        actions={[{ label: "Open Settings", onPress: openSettings }, ...skipActions, ...extraActions]}
      />
    );
  }

  return (
    <ToolStateScreen
      icon={text.icon}
      title={text.requestTitle}
      message={permission.reason}
      actions={[{ label: "Allow", onPress: requestAccess }, ...skipActions, ...extraActions]}
      backLabel="Not now"
    >
      <StatusChip icon="lock-closed" label={text.privacyNote} />
    </ToolStateScreen>
  );
}
