import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { fitReadoutSize, Readout } from "../../components/Readout";
import { Text } from "../../components/Text";
import { formatNote } from "../../core/audio/notes";
import { formatNumber, MISSING_VALUE_TEXT } from "../../core/format/formatNumber";
import { NOTE_CARD_WIDTH_PT, NoteCard } from "./NoteCard";

const WIDEST_READING = { number: "20000.0", unit: "Hz" };
const MAX_READOUT_SIZE_PT = 52;
const HORIZONTAL_MARGINS_PT = 32;

/** The peak frequency with its nearest note, and the fundamental when the peak is an overtone. */
export function ToneReadout({ analysisStore, isPaused }) {
  const tone = useStore(analysisStore, (state) => state.tone);
  const readoutWidth = useWindowDimensions().width - HORIZONTAL_MARGINS_PT - NOTE_CARD_WIDTH_PT;

  return (
    <>
      <View className="flex-row items-center justify-between">
        <View accessible className="shrink">
          <Text variant="overline" tone={isPaused ? "accent" : "secondary"}>
            {isPaused ? "Peak · paused" : "Peak"}
          </Text>
          <Readout
            testID="readout"
            number={tone ? formatNumber(tone.peakHz, 1) : MISSING_VALUE_TEXT}
            unit="Hz"
            tone={tone ? "primary" : "secondary"}
            size={fitReadoutSize(WIDEST_READING, readoutWidth, MAX_READOUT_SIZE_PT)}
          />
        </View>
        <NoteCard frequencyHz={tone?.peakHz} />
      </View>
      <View accessible className="rounded-card bg-surface px-4 py-2.5">
        <Text variant="overline" tone="secondary">
          {tone ? "Fundamental" : "No clear tone"}
        </Text>
        <Text isNumeric weight="semibold" numberOfLines={1}>
          {tone ? describeFundamental(tone) : "Play or hum a note"}
        </Text>
      </View>
    </>
  );
}

function describeFundamental({ fundamentalHz }) {
  return fundamentalHz ? `${formatNumber(fundamentalHz, 1)} Hz · ${formatNote(fundamentalHz)}` : "Same as the peak";
}
