import { IconButton } from "../../components/IconButton";
import { Section } from "../../components/Section";
import { PaletteStrip } from "./PaletteStrip";
import { useSharePalette } from "./useSharePalette";

export function PaletteSection({ projectName, records }) {
  const [sharePalette, isSharing] = useSharePalette(projectName, records);
  const shareButton = (
    <IconButton icon="share-outline" label="Share palette" isDisabled={isSharing} onPress={sharePalette} />
  );
  return (
    <Section title="Palette" accessory={shareButton}>
      <PaletteStrip records={records} heightPt={64} />
    </Section>
  );
}
