import { useStore } from "zustand";
import { CalibrationCard } from "../../components/CalibrationCard";
import { Card } from "../../components/Card";
import { Readout } from "../../components/Readout";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Sheet } from "../../components/Sheet";
import { Text } from "../../components/Text";
import { formatAdjustment, formatLevel, getLevelUnit } from "../../core/audio/formatSound";
import { WEIGHTINGS } from "../../core/audio/weightingFilter";
import { MAX_SOUND_ADJUSTMENT_DB } from "../../core/settings/audioSettings";
import { useSettings, useUpdateSettings } from "../../hooks/useSettings";

const ADJUSTMENT_STEP_DB = 0.5;
const WEIGHTING_OPTIONS = WEIGHTINGS.map((weighting) => ({ value: weighting, label: getLevelUnit(weighting) }));
const WEIGHTING_HINTS = {
  A: "Follows human hearing. Most noise limits use it.",
  C: "Keeps the bass. For loud music and machinery.",
  Z: "No weighting. All frequencies count the same.",
};

export function MeterSettingsSheet({ sessionStore, onClose }) {
  return (
    <Sheet title="Meter settings" onClose={onClose}>
      <Text tone="secondary">A change starts a new session.</Text>
      <WeightingCard />
      <SoundCalibrationCard sessionStore={sessionStore} />
    </Sheet>
  );
}

function WeightingCard() {
  const weighting = useSettings((settings) => settings.soundWeighting);
  const updateSettings = useUpdateSettings();
  return (
    <Card title="Weighting">
      <SegmentedControl
        label="Weighting"
        options={WEIGHTING_OPTIONS}
        value={weighting}
        onChange={(soundWeighting) => updateSettings({ soundWeighting })}
      />
      <Text variant="caption" tone="secondary">
        {WEIGHTING_HINTS[weighting]}
      </Text>
    </Card>
  );
}

function SoundCalibrationCard({ sessionStore }) {
  const storedDb = useSettings((settings) => settings.soundAdjustmentDb);
  const updateSettings = useUpdateSettings();
  return (
    <CalibrationCard
      hint="In steady noise, hold the phone beside a meter you trust and adjust until they agree."
      value={storedDb}
      limit={MAX_SOUND_ADJUSTMENT_DB}
      step={ADJUSTMENT_STEP_DB}
      formatAdjustment={formatAdjustment}
      renderReading={(adjustmentDb) => (
        <LiveLevel sessionStore={sessionStore} previewOffsetDb={adjustmentDb - storedDb} />
      )}
      onChange={(soundAdjustmentDb) => updateSettings({ soundAdjustmentDb })}
    />
  );
}

function LiveLevel({ sessionStore, previewOffsetDb }) {
  const weighting = useSettings((settings) => settings.soundWeighting);
  const { reading } = useStore(sessionStore);
  const levelDb = reading ? reading.currentDb + previewOffsetDb : undefined;
  return <Readout number={formatLevel(levelDb)} unit={getLevelUnit(weighting)} size={36} />;
}
