import { Pressable, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useStores } from "../hooks/useStores";
import { ACCENTS, COLORS } from "../theme/tokens";
import { Icon } from "./Icon";
import { Text } from "./Text";

const TONE_ICONS = {
  info: { name: "information-circle", color: ACCENTS.measurement.glow },
  success: { name: "checkmark-circle", color: COLORS.dark.success },
  error: { name: "alert-circle", color: COLORS.dark.danger },
};

/** Toasts with an action are at the bottom, within reach. The others are at the top, clear of the keyboard. */
export function ToastHost() {
  const { toasts, dismissToast } = useStore(useStores().toasts);
  const insets = useSafeAreaInsets();
  const renderToast = (toast) => <Toast key={toast.id} toast={toast} onDismiss={() => dismissToast(toast.id)} />;

  return (
    <>
      <View pointerEvents="none" className="absolute inset-x-4 items-center" style={{ top: insets.top + 6 }}>
        {toasts.filter((toast) => !toast.action).map(renderToast)}
      </View>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-4 items-center gap-2"
        style={{ bottom: Math.max(insets.bottom, 16) }}
      >
        {toasts.filter((toast) => toast.action).map(renderToast)}
      </View>
    </>
  );
}

function Toast({ toast: { message, tone, action }, onDismiss }) {
  useAnnouncement(message);

  function handleAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={action ? { width: "100%", maxWidth: 480 } : { maxWidth: "100%" }}
    >
      <View
        className="min-h-12 flex-row items-center gap-2 rounded-button bg-[#1C1C1E] px-4 dark:bg-[#2C2C2E]"
        style={{ boxShadow: "0 6px 20px #00000047" }}
      >
        {!action && <Icon size={20} {...TONE_ICONS[tone]} />}
        <Text tone="white" weight="medium" numberOfLines={action ? 2 : undefined} className="shrink grow py-3">
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={handleAction}
            className="-mr-4 min-h-13 justify-center px-4 active:opacity-60"
          >
            <Text weight="semibold" style={{ color: ACCENTS.measurement.glow }}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </Animated.View>
  );
}
