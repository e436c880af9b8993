import { View } from "react-native";
import { Text } from "../../components/Text";
import { useAvailability } from "../../hooks/useAvailability";

/** Renders only on a device without a depth scanner. */
export function DepthScannerBadge() {
  const { status } = useAvailability("depthScanner");
  if (status !== "unavailable") return null;
  return (
    <View className="rounded-lg bg-amber-100 px-2 py-1 dark:bg-amber-950">
      <Text variant="micro" tone="warning">
        Needs depth scanner
      </Text>
    </View>
  );
}
