import * as Haptics from "expo-haptics";

const EFFECTS = {
  select: () => Haptics.selectionAsync(),
  snap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export const haptics = {
  /** @param {"select" | "snap" | "impact" | "success" | "warning"} eventName */
  playHaptic: (eventName) => EFFECTS[eventName](),
};
