import { clsx } from "clsx";
import { Pressable, View } from "react-native";
import { useStore } from "zustand";
import { Icon } from "../../components/Icon";
import { Readout } from "../../components/Readout";
import { Text } from "../../components/Text";
import { MISSING_VALUE_TEXT } from "../../core/format/formatNumber";
import { formatHsb, formatRgb } from "../../core/records/describeRecord";
import { useCopyText } from "../../hooks/useCopyText";
import { useIsCompact } from "../../hooks/useIsCompact";
import { selectRingColor } from "./useColorPicker";

/** The color in the ring as a swatch, a name and three values. Tapping a value copies it. */
export function SwatchReadout({ colorStore, describeColor }) {
  const color = useStore(colorStore, selectRingColor);
  const isCompact = useIsCompact();
  const swatch = color && describeColor(color);

  return (
    <>
      <CopyButton label="HEX" text={swatch?.hex} accessibilityHint={swatch?.name} className="gap-3">
        <View
          className={clsx("rounded-button border-2 border-white", isCompact ? "size-12" : "size-14")}
          style={{ backgroundColor: swatch?.hex }}
        />
        <View className="flex-1">
          <Readout number={swatch?.hex ?? MISSING_VALUE_TEXT} size={isCompact ? 26 : 30} />
          <Text variant="caption" weight="medium" tone="muted" numberOfLines={1}>
            {swatch?.name ?? "Waiting for the camera"}
          </Text>
        </View>
        <View className="size-11 items-center justify-center rounded-full bg-control">
          <Icon name="copy-outline" size={20} />
        </View>
      </CopyButton>
      <View className="flex-row gap-1.5">
        <ValueField label="RGB" text={swatch && formatRgb(swatch.rgb)} />
        <ValueField label="HSB" text={swatch && formatHsb(swatch.hsb)} />
      </View>
    </>
  );
}

function ValueField({ label, text }) {
  const isCompact = useIsCompact();
  return (
    <CopyButton label={label} text={text} className="flex-1 rounded-field bg-control px-2.5 py-1.5">
      <View className="flex-1">
        <View className="flex-row items-center justify-between">
          <Text variant="overline" tone="muted">
            {label}
          </Text>
          <Icon name="copy-outline" size={14} tone="muted" />
        </View>
        <Readout
          number={text ?? MISSING_VALUE_TEXT}
          size={isCompact ? 13 : 16}
          weight="semibold"
          adjustsFontSizeToFit
        />
      </View>
    </CopyButton>
  );
}

function CopyButton({ label, text, className, ...props }) {
  const copyText = useCopyText();
  return (
    <Pressable
      role="button"
      aria-label={text ? `Copy ${label} ${text}` : `Copy ${label}`}
      disabled={!text}
      onPress={() => copyText(text)}
      className={clsx("min-h-11 flex-row items-center active:opacity-60", className)}
      {...props}
    />
  );
}
