import { clsx } from "clsx";
import { Pressable, View } from "react-native";
import { Icon } from "../../components/Icon";
import { Readout } from "../../components/Readout";
import { Text } from "../../components/Text";
import { formatCompoundValue } from "../../core/units/compoundNotation";
import {
  formatDisplayNumber,
  formatPlainNumber,
  formatUnitValue,
  roundPrecisely,
  roundResult,
} from "../../core/units/formatConversion";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useCopyText } from "../../hooks/useCopyText";
import { useDecimalSeparator } from "../../hooks/useDecimalSeparator";
import { useIsCompact } from "../../hooks/useIsCompact";
import { useFormatOptions } from "../../hooks/useSettings";
import { UnitButton } from "./UnitButton";
import { useValueSize } from "./useValueSize";

/** `output` is undefined while there is no result. The card is equally tall with and without one. */
export function ResultCard({ unit, output, onCopy, onPressUnit }) {
  const isCompact = useIsCompact();
  return (
    <View className={clsx("rounded-card bg-surface px-4 pb-3", isCompact ? "min-h-[118px]" : "min-h-[130px]")}>
      <UnitButton label="To" unit={unit} onPress={onPressUnit} />
      {output === undefined ? (
        <Text tone="secondary" className="pt-4">
          The result appears here
        </Text>
      ) : (
        <ResultButton unit={unit} output={output} onCopy={onCopy} />
      )}
    </View>
  );
}

function ResultButton({ unit, output, onCopy }) {
  const formatOptions = useFormatOptions();
  const decimalSeparator = useDecimalSeparator();
  const copyText = useCopyText();
  const roundedOutput = roundResult(output, formatOptions.decimals);
  const preciseOutput = roundPrecisely(output);
  const parts = { number: formatDisplayNumber(roundedOutput, decimalSeparator), unit: unit.symbol };
  const size = useValueSize(parts);
  const resultText = formatUnitValue(roundedOutput, unit, decimalSeparator);
  const details = [
    formatCompoundValue(output, unit, formatOptions),
    preciseOutput !== roundedOutput && formatUnitValue(preciseOutput, unit, decimalSeparator),
  ].filter(Boolean);
  useAnnouncement(resultText);

  function handleCopy() {
    copyText(formatPlainNumber(roundedOutput, decimalSeparator));
    onCopy();
  }

  return (
    <Pressable role="button" aria-label={`Copy ${resultText}`} onPress={handleCopy} className="grow active:opacity-60">
      <View className="min-h-11 flex-row items-center justify-between gap-2">
        <Readout testID="readout" {...parts} size={size} tone="accent" unitTone="accent" className="shrink" />
        <Icon name="copy-outline" size={20} tone="secondary" />
      </View>
      {details.length > 0 && (
        <Text variant="caption" weight="medium" tone="secondary">
          {details.join("  ·  ")}
        </Text>
      )}
    </Pressable>
  );
}
