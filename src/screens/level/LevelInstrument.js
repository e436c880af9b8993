import { View } from "react-native";
import { useStore } from "zustand";
import { Readout } from "../../components/Readout";
import { createStatItems, StatRow } from "../../components/StatRow";
import { StatusChip } from "../../components/StatusChip";
import { formatNumber } from "../../core/format/formatNumber";
import { clampValue } from "../../core/math/numbers";
import { formatRiseParts } from "../../core/sensors/levelReading";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useLayoutSize } from "../../hooks/useLayoutSize";
import { useFormatOptions } from "../../hooks/useSettings";
import { useTheme } from "../../hooks/useTheme";
import { STATUS_COLORS } from "../../theme/tokens";
import { EdgeVial } from "./EdgeVial";
import { HorizonDial } from "./HorizonDial";
import { getLevelAdvice, listLevelValues } from "./levelText";
import { SurfaceVial } from "./SurfaceVial";

// A shorter instrument has room for the edge vial only.
const MIN_HORIZON_HEIGHT_PT = 480;

/** The readout, the vial and the slope, laid out in `width` × `height` points. */
export function LevelInstrument({ levelStore, isHeld, width, height }) {
  const reading = useStore(levelStore, (state) => state.reading);
  const formatOptions = useFormatOptions();
  const { accent } = useTheme();
  useAnnouncement(reading.isLevel ? "Level" : null);

  const isSurface = reading.orientation === "surface";
  const hasDial = isSurface || height >= MIN_HORIZON_HEIGHT_PT;
  const color = reading.isLevel ? STATUS_COLORS.success : accent.line;
  const rise = formatRiseParts(reading.slope, formatOptions.unitSystem);
  const statItems = [
    ...createStatItems(listLevelValues(reading), formatOptions),
    // The unit is the label, because it does not fit beside the number on a narrow phone.
    { label: rise.unit, number: rise.number },
  ];

  return (
    <View className="flex-1 justify-between gap-3">
      <View className="items-center">
        <Readout
          testID="readout"
          number={formatNumber(reading.angleDeg, 1)}
          unit="°"
          size={clampValue(Math.round(height * (hasDial ? 0.14 : 0.22)), 44, 96)}
          tone={reading.isLevel ? "success" : "primary"}
        />
        <LevelStatus reading={reading} isHeld={isHeld} />
      </View>
      {!isSurface && (
        <EdgeVial tiltDeg={reading.tiltDeg} width={width} height={Math.min(height * 0.2, 72)} color={color} />
      )}
      {hasDial && <Dial isSurface={isSurface} tiltDeg={reading.tiltDeg} color={color} />}
      <StatRow items={statItems} />
    </View>
  );
}

function LevelStatus({ reading, isHeld }) {
  const modeText = reading.orientation === "surface" ? "surface mode" : "edge mode";
  const suffix = reading.isZeroSet ? "zero set" : modeText;
  const label = `${isHeld ? "Held" : getLevelAdvice(reading)} · ${suffix}`;
  if (isHeld) return <StatusChip label={label} tone="warning" icon="pause-circle" />;
  if (reading.isLevel) return <StatusChip label={label} tone="success" icon="checkmark-circle" />;
  return <StatusChip label={label} icon="arrow-up-circle" />;
}

function Dial({ isSurface, tiltDeg, color }) {
  const [area, handleLayout] = useLayoutSize();
  const dialProps = area && { size: Math.min(area.width, area.height), color };
  return (
    <View aria-hidden className="flex-1 items-center justify-center" onLayout={handleLayout}>
      {dialProps && isSurface && <SurfaceVial tiltDeg={tiltDeg} {...dialProps} />}
      {dialProps && !isSurface && <HorizonDial angleDeg={tiltDeg.x} {...dialProps} />}
    </View>
  );
}
