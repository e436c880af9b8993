import { View } from "react-native";
import { useStore } from "zustand";
import { fitReadoutSize, Readout } from "../../components/Readout";
import { Text } from "../../components/Text";
import { UnitSystemControl } from "../../components/UnitSystemControl";
import { formatValue, formatValueParts } from "../../core/format/formatValue";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsCompact } from "../../hooks/useIsCompact";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { useFormatOptions } from "../../hooks/useSettings";

/** The value at the current aim. While only lengths are known, it is the one being measured. */
export function LiveReadout({ aimStore, unit }) {
  const values = useStore(aimStore, ({ measurement }) => measurement.values);
  const placeholder = { label: "No result yet", value: 0, unit };
  const headline = values.find(({ color }) => !color) ?? values.at(-1) ?? placeholder;
  return <ValueReadout headline={headline} values={values} tone={headline === placeholder ? "muted" : "primary"} />;
}

export function ResultReadout({ values }) {
  const [headline] = values;
  useAnnouncement(`${headline.label} ${formatValue(headline, useFormatOptions())}`);
  return <ValueReadout headline={headline} values={values} />;
}

function ValueReadout({ headline, values, tone }) {
  const formatOptions = useFormatOptions();
  const [layoutSize, handleLayout] = useLayoutSize();
  const availableWidth = layoutSize?.width ?? Infinity;
  const maxSize = useIsCompact() ? 32 : 42;
  const parts = formatValueParts(headline, formatOptions);
  const secondValue = values.find((value) => value !== headline && !value.color);

  return (
    <View>
      <View className="flex-row items-center gap-2" style={{ minHeight: maxSize * 1.2 }}>
        <View className="ml-1 flex-1" onLayout={handleLayout}>
          <Readout
            testID="readout"
            {...parts}
            tone={tone}
            unitTone="muted"
            size={fitReadoutSize(parts, availableWidth, maxSize)}
          />
        </View>
        <UnitSystemControl isContentSized />
      </View>
      <Text isNumeric variant="caption" weight="medium" tone="muted" className="pl-1">
        {headline.label}
        {secondValue && ` · ${secondValue.label} ${formatValue(secondValue, formatOptions)}`}
      </Text>
    </View>
  );
}
