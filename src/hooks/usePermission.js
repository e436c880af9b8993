import { useEffect, useState } from "react";
import { useIsForeground } from "./useIsActive";
import { useServices } from "./useServices";
import { useSettings, useUpdateSettings } from "./useSettings";

/**
 * Returns {status, requestAccess, openSettings} for a PermissionKind. `status` is "checking", "undetermined",
 * "denied" or "granted", and is read again whenever the app returns to the foreground.
 */
export function usePermission(kind) {
  const { permissions } = useServices();
  const isForeground = useIsForeground();
  const hasAcceptedMotionGate = useSettings((settings) => settings.hasAcceptedMotionGate);
  const updateSettings = useUpdateSettings();
  const [systemStatus, setSystemStatus] = useState("checking");
  const [wasRefused, setWasRefused] = useState(false);

  useEffect(() => {
    if (isForeground) permissions.getStatus(kind).then(setSystemStatus, () => setSystemStatus("undetermined"));
  }, [permissions, kind, isForeground]);

  async function requestAccess() {
    if (systemStatus === "notRequired") await updateSettings({ hasAcceptedMotionGate: true });
    const isGranted = await permissions.requestAccess(kind).catch(() => false);
    setWasRefused(!isGranted);
    setSystemStatus(isGranted ? "granted" : "denied");
  }

  function getStatus() {
    if (systemStatus === "notRequired") return hasAcceptedMotionGate ? "granted" : "undetermined";
    // Android reports a first refusal as undetermined, because it would prompt again.
    if (systemStatus === "undetermined" && wasRefused) return "denied";
    return systemStatus;
  }

  return { status: getStatus(), requestAccess, openSettings: () => permissions.openSettings() };
}
