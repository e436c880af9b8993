import { useIsFocused } from "@react-navigation/native";
import { useEffect, useReducer } from "react";
import { createMeasureState, reduceMeasureState } from "../../core/measure/measureState";
import { usePermission } from "../../hooks/usePermission";
import { useServices } from "../../hooks/useServices";

/** Returns [state, dispatch], and runs the AR session while the screen is focused. */
export function useMeasureState(initialMode) {
  const { arSession } = useServices();
  const [state, dispatch] = useReducer(reduceMeasureState, initialMode, createMeasureState);
  const { status: permission } = usePermission("camera");
  const shouldRun = useIsFocused() && permission === "granted";

  useEffect(() => dispatch({ type: "setPermission", permission }), [permission]);

  useEffect(() => {
    arSession.getCapabilities().then((capabilities) => dispatch({ type: "setCapabilities", ...capabilities }));
    return arSession.onTrackingState((tracking) => dispatch({ type: "setTracking", tracking }));
  }, [arSession]);

  useEffect(() => {
    if (!shouldRun) return undefined;
    arSession.start();
    return () => {
      arSession.stop();
    };
  }, [arSession, shouldRun]);

  return [state, dispatch];
}
