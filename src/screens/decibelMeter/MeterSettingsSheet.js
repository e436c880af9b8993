import { useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconButton } from "../../components/IconButton";
import { Readout } from "../../components/Readout";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Sheet } from "../../components/Sheet";
import { SliderRow } from "../../components/SliderRow";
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
      <CalibrationCard sessionStore={sessionStore} />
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

function CalibrationCard({ sessionStore }) {
  const storedDb = useSettings((settings) => settings.soundAdjustmentDb);
  const updateSettings = useUpdateSettings();
  const [draggedDb, setDraggedDb] = useState(null);
  const adjustmentDb = draggedDb ?? storedDb;

  async function storeAdjustment(soundAdjustmentDb) {
    await updateSettings({ soundAdjustmentDb });
    setDraggedDb(null);
  }

  return (
    <Card title="Calibration">
      <Text variant="caption" tone="secondary">
        In steady noise, hold the phone beside a meter you trust and adjust until they agree.
      </Text>
      <View className="flex-row items-center justify-between pt-1">
        <IconButton
          icon="remove"
          label="Lower the reading"
          variant="accent"
          isDisabled={storedDb <= -MAX_SOUND_ADJUSTMENT_DB}
          onPress={() => storeAdjustment(storedDb - ADJUSTMENT_STEP_DB)}
        />
        <LiveLevel sessionStore={sessionStore} previewOffsetDb={adjustmentDb - storedDb} />
        <IconButton
          icon="add"
          label="Raise the reading"
          variant="accent"
          isDisabled={storedDb >= MAX_SOUND_ADJUSTMENT_DB}
          onPress={() => storeAdjustment(storedDb + ADJUSTMENT_STEP_DB)}
        />
      </View>
      <SliderRow
        label="Adjust"
        valueText={formatAdjustment(adjustmentDb)}
        value={storedDb}
        minimumValue={-MAX_SOUND_ADJUSTMENT_DB}
        maximumValue={MAX_SOUND_ADJUSTMENT_DB}
        step={ADJUSTMENT_STEP_DB}
        onValueChange={setDraggedDb}
        onSlidingComplete={storeAdjustment}
      />
      <Button
        label="Reset calibration"
        variant="tinted"
        isDisabled={storedDb === 0}
        onPress={() => storeAdjustment(0)}
      />
    </Card>
  );
}

function LiveLevel({ sessionStore, previewOffsetDb }) {
  const weighting = useSettings((settings) => settings.soundWeighting);
  const { reading } = useStore(sessionStore);
  const levelDb = reading ? reading.currentDb + previewOffsetDb : undefined;
  return <Readout number={formatLevel(levelDb)} unit={getLevelUnit(weighting)} size={36} />;
}
