import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** The iOS "inactive" state (a system prompt or Control Center) counts as the foreground. */
export function useIsForeground() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== "background");
}

/** Returns whether hardware may run: the screen is focused and the app is in the foreground. */
export function useIsActive() {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
