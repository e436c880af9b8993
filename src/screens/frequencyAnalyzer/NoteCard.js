import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { Readout } from "../../components/Readout";
import { Text } from "../../components/Text";
import { findNearestNote, formatCents } from "../../core/audio/notes";
import { MISSING_VALUE_TEXT } from "../../core/format/formatNumber";
import { SPRING_CONFIG, STATUS_COLORS } from "../../theme/tokens";

export const NOTE_CARD_WIDTH_PT = 96;

const IN_TUNE_CENTS = 5;
const SCALE_WIDTH_PT = 64;
const SCALE_RANGE_CENTS = 100;
const MARKER_STYLE = { position: "absolute", width: 8, height: 8, borderRadius: 4 };

/** The note nearest to `frequencyHz`, which may be undefined, and how far the frequency is from it. */
export function NoteCard({ frequencyHz }) {
  const note = frequencyHz === undefined ? null : findNearestNote(frequencyHz);
  return (
    <View
      accessible
      className="items-center gap-0.5 rounded-card bg-surface py-2"
      style={{ width: NOTE_CARD_WIDTH_PT }}
    >
      <Readout testID="note" number={note?.name ?? MISSING_VALUE_TEXT} tone={note ? "accent" : "secondary"} size={28} />
      <View className="h-2.5 items-center justify-center">
        <View className="h-[3px] rounded-full bg-track" style={{ width: SCALE_WIDTH_PT }} />
        <View className="absolute h-full w-px bg-secondary" />
        {note && <TuningMarker cents={note.cents} />}
      </View>
      <Text isNumeric variant="micro" tone="secondary" numberOfLines={1}>
        {note ? formatCents(note.cents) : "No note"}
      </Text>
    </View>
  );
}

function TuningMarker({ cents }) {
  const offsetPt = (SCALE_WIDTH_PT * cents) / SCALE_RANGE_CENTS;
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateX: withSpring(offsetPt, SPRING_CONFIG) }] }));
  const backgroundColor = Math.abs(cents) <= IN_TUNE_CENTS ? STATUS_COLORS.success : STATUS_COLORS.warning;
  return <Animated.View style={[MARKER_STYLE, { backgroundColor }, positionStyle]} />;
}
