import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import { OVERLAY_COLORS } from "../theme/tokens";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** A back button, `title` and an optional `action` ({icon, label, onPress}). `isOverlay` is for a camera image. */
export function ScreenHeader({ title, action, isOverlay = false }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const variant = isOverlay ? "overlay" : "surface";

  return (
    <View pointerEvents="box-none" className="flex-row items-center justify-between gap-2 px-4 py-2">
      {isOverlay && isFocused && <StatusBar style="light" />}
      <IconButton icon="chevron-back" label="Back" variant={variant} onPress={() => navigation.goBack()} />
      <View
        className="min-h-11 shrink justify-center rounded-full"
        style={isOverlay && { backgroundColor: OVERLAY_COLORS.neutral, paddingHorizontal: 18 }}
      >
        <Text role="heading" variant="heading" tone={isOverlay ? "white" : "primary"} numberOfLines={1}>
          {title}
        </Text>
      </View>
      {action ? <IconButton {...action} variant={variant} /> : <View className="w-11" />}
    </View>
  );
}
