import { Image, View } from "react-native";
import { Card } from "../../components/Card";
import { Text } from "../../components/Text";
import { formatRecordCaption, formatRecordText } from "../../core/records/describeRecord";
import { createFileName } from "../../core/text/createFileName";
import { useImageRenderer } from "../../hooks/useImageRenderer";
import { useServices } from "../../hooks/useServices";
import { useFormatOptions } from "../../hooks/useSettings";
import { useShareJpeg } from "../../hooks/useShareJpeg";
import { AccentContext } from "../../hooks/useTheme";
import { getTool } from "../../tools/catalog";
import { RecordMedia } from "./RecordMedia";
import { RecordValues } from "./RecordValues";

const IMAGE_WIDTH_PT = 400;

/** Returns the ExportMenu formats that apply only to a single `record`: an image and plain text. */
export function useShareFormats(record) {
  const { files, sharing } = useServices();
  const formatOptions = useFormatOptions();
  const renderImage = useImageRenderer();
  const shareJpeg = useShareJpeg();

  async function shareImage() {
    const hasSnapshot = record.snapshotPath !== null && files.hasFile(record.snapshotPath);
    const photo = hasSnapshot ? await measurePhoto(files.getUri(record.snapshotPath)) : null;
    const content = <ShareCard record={record} hasPhoto={photo !== null} />;
    const uri = await renderImage({ width: IMAGE_WIDTH_PT, photo, content });
    await shareJpeg(uri, record.name);
  }

  function shareText() {
    const text = formatRecordText(record, formatOptions);
    return sharing.shareText({ text, fileName: createFileName(record.name, "txt"), mimeType: "text/plain" });
  }

  return [
    { label: "Image", caption: "The picture with its values", icon: "image-outline", shareExport: shareImage },
    { label: "Text", caption: "The values and note", icon: "text-outline", shareExport: shareText },
  ];
}

/** Resolves to the `photo` for renderImage, or to null if the image at `uri` cannot be decoded. */
function measurePhoto(uri) {
  return new Promise((resolve) => {
    Image.getSize(
      uri,
      (width, height) => resolve({ uri, height: Math.round((IMAGE_WIDTH_PT * height) / width) }),
      () => resolve(null),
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
