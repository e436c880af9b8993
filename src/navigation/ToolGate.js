import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import { PermissionGate } from "../components/PermissionGate";
import { SaveRecordProvider } from "../components/SaveRecordProvider";
import { useServices } from "../hooks/useServices";
import { useSettings } from "../hooks/useSettings";
import { AccentContext } from "../hooks/useTheme";
import { ToolContext } from "../hooks/useTool";
import { AvailabilityGate } from "./AvailabilityGate";
import { GuideSheet } from "./GuideSheet";
import { ToolErrorBoundary } from "./ToolErrorBoundary";

/** Wraps every tool screen. `children` mount only once the hardware is available and the permission is granted. */
export function ToolGate({ tool, children }) {
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const toolContext = useMemo(
    () => ({ tool, guideAction: { icon: "help", label: "Guide", onPress: () => setIsGuideOpen(true) } }),
    [tool],
  );
  useKeepAwakeSetting();

  const screen = <SaveRecordProvider toolId={tool.id}>{children}</SaveRecordProvider>;

  return (
    <AccentContext value={tool.group}>
      <ToolContext value={toolContext}>
        <ToolErrorBoundary>
          <AvailabilityGate requirement={tool.requirement}>
            {tool.permission ? <PermissionGate permission={tool.permission}>{screen}</PermissionGate> : screen}
          </AvailabilityGate>
        </ToolErrorBoundary>
      </ToolContext>
      {isGuideOpen && <GuideSheet tool={tool} onClose={() => setIsGuideOpen(false)} />}
    </AccentContext>
  );
}

function useKeepAwakeSetting() {
  const { keepAwake } = useServices();
  const isEnabled = useSettings((settings) => settings.keepAwake);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    keepAwake.setKeepAwake(isEnabled);
    return () => {
      keepAwake.setKeepAwake(false);
    };
  }, [keepAwake, isEnabled, isFocused]);
}
