import { useEffect, useState } from "react";
import { Image, View } from "react-native";
import { Icon } from "../../components/Icon";
import { fitReadoutSize, Readout } from "../../components/Readout";
import { formatHeadlineParts } from "../../core/records/describeRecord";
import { useServices } from "../../hooks/useServices";
import { useFormatOptions } from "../../hooks/useSettings";
import { useTheme } from "../../hooks/useTheme";
import { SessionChart } from "./SessionChart";

// A taller image is letterboxed, so that the values stay in view.
const MIN_ASPECT_RATIO = 0.85;
const HEADLINE_WIDTH_PT = 264;

/** The picture of a record: its swatch, session chart or snapshot, or else its tool's icon and its headline. */
export function RecordMedia({ record }) {
  if (record.swatch) {
    return (
      <View className="h-48 rounded-card border border-separator" style={{ backgroundColor: record.swatch.hex }} />
    );
  }
  if (record.session) return <SessionChart record={record} />;
  if (record.snapshotPath) return <Snapshot record={record} />;
  return <ToolPlaceholder record={record} />;
}

function Snapshot({ record }) {
  const { files } = useServices();
  const [aspectRatio, setAspectRatio] = useState(1);
  const [isMissing, setIsMissing] = useState(() => !files.hasFile(record.snapshotPath));
  const uri = isMissing ? null : files.getUri(record.snapshotPath);

  useEffect(() => {
    if (!uri) return;
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      () => setIsMissing(true),
    );
  }, [uri]);

  if (isMissing) return <ToolPlaceholder record={record} />;
  return (
    <View className="overflow-hidden rounded-card bg-surface">
      <Image
        accessible
        aria-label={`Image of ${record.name}`}
        source={{ uri }}
        resizeMode="contain"
        style={{ width: "100%", aspectRatio: Math.max(aspectRatio, MIN_ASPECT_RATIO) }}
      />
    </View>
  );
}

function ToolPlaceholder({ record }) {
  const { accent } = useTheme();
  const headlineParts = formatHeadlineParts(record, useFormatOptions());
  return (
    <View
      testID="tool-placeholder"
      className="h-48 items-center justify-center gap-2 rounded-card"
      style={{ backgroundColor: accent.tint }}
    >
      <Icon name={record.toolId} size={48} tone="accent" />
      <Readout {...headlineParts} size={fitReadoutSize(headlineParts, HEADLINE_WIDTH_PT, 52)} unitTone="muted" />
    </View>
  );
}
