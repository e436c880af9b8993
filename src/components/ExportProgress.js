import { View } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { Button } from "./Button";
import { ProgressBar } from "./ProgressBar";
import { Text } from "./Text";

/**
 * A Screen footer for the `progressProps` of useRecordExport. It is not a Dialog, because iOS would present the share
 * sheet on the closing Modal and dismiss both.
 */
export function ExportProgress({ progress, onCancel }) {
  const message = progress < 1 ? "Adding pictures…" : "Laying out the pages…";
  useAnnouncement(message);
  return (
    <>
      <View className="flex-1 justify-center gap-1.5 px-0.5">
        <Text variant="caption" weight="medium">
          {message}
        </Text>
        <ProgressBar label="Making your PDF" progress={progress} />
      </View>
      <Button label="Cancel" variant="secondary" className="min-w-24" onPress={onCancel} />
    </>
  );
}
