import { View } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useIsCompact } from "../hooks/useIsCompact";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** The line in a BlurPanel that says what to do next. */
export function PanelHint({ message, isWarning = false }) {
  const isCompact = useIsCompact();
  useAnnouncement(message);
  return (
    <View className="flex-row items-center justify-center gap-1.5 rounded-field bg-control px-2.5 py-1.5">
      {isWarning && <Icon name="alert-circle" size={17} tone="warning" />}
      <Text
        variant={isCompact ? "caption" : "body"}
        weight="medium"
        tone={isWarning ? "warning" : "primary"}
        className="shrink text-center"
      >
        {message}
      </Text>
    </View>
  );
}
