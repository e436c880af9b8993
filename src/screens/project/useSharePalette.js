import { View } from "react-native";
import { ListGroup, ListRow } from "../../components/List";
import { RecordIcon } from "../../components/RecordIcon";
import { Text } from "../../components/Text";
import { formatRgb } from "../../core/records/describeRecord";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useImageRenderer } from "../../hooks/useImageRenderer";
import { useShareJpeg } from "../../hooks/useShareJpeg";
import { useWriteErrorToast } from "../../hooks/useToast";
import { PaletteStrip } from "./PaletteStrip";

const IMAGE_WIDTH_PT = 400;

/** Returns [sharePalette, isSharing]. `sharePalette` shares one image with the color and codes of each of `records`. */
export function useSharePalette(projectName, records) {
  const shareJpeg = useShareJpeg();
  const renderImage = useImageRenderer();
  const showWriteError = useWriteErrorToast();
  const title = `${projectName} palette`;

  async function sharePalette() {
    const uri = await renderImage({ width: IMAGE_WIDTH_PT, content: <PaletteCard title={title} records={records} /> });
    await shareJpeg(uri, title);
  }

  return useAsyncAction(sharePalette, () => showWriteError("Couldn't share"));
}

function PaletteCard({ title, records }) {
  return (
    <View className="gap-3 p-4">
      <Text variant="subtitle">{title}</Text>
      <PaletteStrip records={records} heightPt={140} />
      <ListGroup>
        {records.map((record) => (
          <ListRow
            key={record.id}
            leading={<RecordIcon record={record} />}
            label={record.name}
            caption={`${record.swatch.name} · RGB ${formatRgb(record.swatch.rgb)}`}
            value={record.swatch.hex}
          />
        ))}
      </ListGroup>
      <Text variant="caption" tone="secondary" className="text-center">
        Made with Handspan
      </Text>
    </View>
  );
}
