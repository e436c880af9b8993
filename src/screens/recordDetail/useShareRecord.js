import { Image, View } from "react-native";
import { Card } from "../../components/Card";
import { Text } from "../../components/Text";
import { formatRecordCaption, formatRecordText } from "../../core/records/describeRecord";
import { createFileName } from "../../core/text/createFileName";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useImageRenderer } from "../../hooks/useImageRenderer";
import { useServices } from "../../hooks/useServices";
import { useFormatOptions } from "../../hooks/useSettings";
import { AccentContext } from "../../hooks/useTheme";
import { useWriteErrorToast } from "../../hooks/useToast";
import { getTool } from "../../tools/catalog";
import { RecordMedia } from "./RecordMedia";
import { RecordValues } from "./RecordValues";

const IMAGE_WIDTH_PT = 400;

/** Returns the ActionSheet actions that share `record`, and whether one is running. */
export function useShareRecord(record) {
  const { files, sharing } = useServices();
  const formatOptions = useFormatOptions();
  const renderImage = useImageRenderer();
  const showWriteError = useWriteErrorToast();
  const [runShare, isSharing] = useAsyncAction(
    (share) => share(),
    () => showWriteError("Couldn't share"),
  );

  async function shareImage() {
    const hasSnapshot = record.snapshotPath !== null && files.hasFile(record.snapshotPath);
    const photo = hasSnapshot ? await measurePhoto(files.getUri(record.snapshotPath)) : undefined;
    const content = <ShareCard record={record} hasPhoto={hasSnapshot} />;
    const uri = await renderImage({ width: IMAGE_WIDTH_PT, photo, content });
    await sharing.shareFile({ uri, fileName: createFileName(record.name, "jpg"), mimeType: "image/jpeg" });
  }

  function shareText() {
    const text = formatRecordText(record, formatOptions);
    return sharing.shareText({ text, fileName: createFileName(record.name, "txt"), mimeType: "text/plain" });
  }

  const shareActions = [
    {
      label: "Image",
      caption: "The picture with its values",
      icon: "image-outline",
      onPress: () => runShare(shareImage),
    },
    { label: "Text", caption: "The values and note", icon: "text-outline", onPress: () => runShare(shareText) },
  ];
  return { shareActions, isSharing };
}

function measurePhoto(uri) {
  return new Promise((resolve, reject) => {
    Image.getSize(
      uri,
      (width, height) => resolve({ uri, height: Math.round((IMAGE_WIDTH_PT * height) / width) }),
      reject,
    );
  });
}

function ShareCard({ record, hasPhoto }) {
  return (
    <AccentContext value={getTool(record.toolId).group}>
      <View className="gap-3 p-4">
        {!hasPhoto && <RecordMedia record={record} />}
        <View>
          <Text variant="subtitle">{record.name}</Text>
          <Text variant="caption" tone="secondary">
            {formatRecordCaption(record)} · Handspan
          </Text>
        </View>
        <RecordValues record={record} />
        {record.note !== "" && (
          <Card>
            <Text>{record.note}</Text>
          </Card>
        )}
      </View>
    </AccentContext>
  );
}
