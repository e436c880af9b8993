import { useState } from "react";
import { Pressable, View } from "react-native";
import { IconButton } from "../../components/IconButton";
import { Text } from "../../components/Text";
import { formatCount } from "../../core/format/formatNumber";
import { formatOpeningSize } from "../../core/materials/describeMaterials";
import { MAX_OPENING_COUNT } from "../../core/records/roomSetupSchema";
import { useHaptics } from "../../hooks/useHaptics";
import { useFormatOptions } from "../../hooks/useSettings";
import { LengthsSheet } from "./LengthsSheet";

// Above a double garage door, and below a size in inches that was read as feet.
const MAX_OPENING_SIZE_M = 7;

/** The count and size of a room's doors or windows. `noun` is "Door" or "Window". */
export function OpeningsRow({ noun, openings, onChange }) {
  const [isEditingSize, setIsEditingSize] = useState(false);
  const formatOptions = useFormatOptions();
  const playHaptic = useHaptics();
  const { count, widthM, heightM } = openings;
  const lowercaseNoun = noun.toLowerCase();
  const sizeText = formatOpeningSize(openings, formatOptions);

  function changeCount(step) {
    playHaptic("select");
    onChange({ ...openings, count: count + step });
  }

  return (
    <View className="flex-row items-center pr-3">
      <Pressable
        role="button"
        aria-label={`${noun} size, ${sizeText}`}
        onPress={() => setIsEditingSize(true)}
        className="min-h-16 flex-1 justify-center py-2 pl-4 active:opacity-60"
      >
        <Text>{`${noun}s`}</Text>
        <Text variant="caption" weight="medium" tone="accent">
          {sizeText} · Edit
        </Text>
      </Pressable>
      <View className="flex-row items-center rounded-full bg-track p-0.5">
        <IconButton
          icon="remove"
          label={`Remove a ${lowercaseNoun}`}
          isDisabled={count === 0}
          onPress={() => changeCount(-1)}
        />
        <Text
          isNumeric
          variant="heading"
          aria-label={formatCount(count, lowercaseNoun)}
          className="min-w-8 text-center"
        >
          {count}
        </Text>
        <IconButton
          icon="add"
          label={`Add a ${lowercaseNoun}`}
          isDisabled={count === MAX_OPENING_COUNT}
          onPress={() => changeCount(1)}
        />
      </View>
      {isEditingSize && (
        <LengthsSheet
          title={`${noun} size`}
          lengths={[
            { name: "widthM", label: "Width", lengthM: widthM, maxLengthM: MAX_OPENING_SIZE_M },
            { name: "heightM", label: "Height", lengthM: heightM, maxLengthM: MAX_OPENING_SIZE_M },
          ]}
          onSubmit={(size) => onChange({ count, ...size })}
          onClose={() => setIsEditingSize(false)}
        />
      )}
    </View>
  );
}
