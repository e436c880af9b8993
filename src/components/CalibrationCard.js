import { useState } from "react";
import { View } from "react-native";
import { Button } from "./Button";
import { Card } from "./Card";
import { IconButton } from "./IconButton";
import { SliderRow } from "./SliderRow";
import { Text } from "./Text";

/**
 * Edits a meter's adjustment `value`, from −`limit` to `limit` in multiples of `step`. The async `onChange` stores it.
 * `renderReading(adjustment)` returns the live reading, also for an adjustment that is still being dragged.
 */
export function CalibrationCard({ hint, value, limit, step, formatAdjustment, renderReading, onChange }) {
  const [draggedValue, setDraggedValue] = useState(null);
  const adjustment = draggedValue ?? value;

  async function storeAdjustment(nextValue) {
    // Rounding removes the error of the slider's single-precision values and of repeated steps.
    await onChange(Number(nextValue.toFixed(2)));
    setDraggedValue(null);
  }

  return (
    <Card title="Calibration">
      <Text variant="caption" tone="secondary">
        {hint}
      </Text>
      <View className="flex-row items-center justify-between pt-1">
        <IconButton
          icon="remove"
          label="Lower the reading"
          variant="accent"
          isDisabled={value <= -limit}
          onPress={() => storeAdjustment(value - step)}
        />
        {renderReading(adjustment)}
        <IconButton
          icon="add"
          label="Raise the reading"
          variant="accent"
          isDisabled={value >= limit}
          onPress={() => storeAdjustment(value + step)}
        />
      </View>
      {/* The slider treats a value of 0 as unset and shows its minimum, so its own range starts at 0. */}
      <SliderRow
        label="Adjust"
        valueText={formatAdjustment(adjustment)}
        value={value + limit}
        maximumValue={2 * limit}
        step={step}
        onValueChange={(position) => setDraggedValue(position - limit)}
        onSlidingComplete={(position) => storeAdjustment(position - limit)}
      />
      <Button label="Reset calibration" variant="tinted" isDisabled={value === 0} onPress={() => storeAdjustment(0)} />
    </Card>
  );
}
