import { useState } from "react";
import { Pressable, View } from "react-native";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { fitReadoutSize, Readout } from "../../components/Readout";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Text } from "../../components/Text";
import { EXPOSURE_PARAMETERS } from "../../core/light/exposureScales";
import { formatParameter, formatSolution, PARAMETER_LABELS } from "../../core/light/formatExposure";
import { listChosenParameters } from "../../core/light/solveExposure";
import { useHaptics } from "../../hooks/useHaptics";
import { useSettings, useUpdateSettings } from "../../hooks/useSettings";
import { ParameterSheet } from "./ParameterSheet";

const SOLUTION_WIDTH_PT = 116;
const PARAMETER_OPTIONS = EXPOSURE_PARAMETERS.map((value) => ({ value, label: PARAMETER_LABELS[value] }));

/** Computes one of shutter speed, aperture and ISO from the other two. `ev100` is null without a reading. */
export function ExposureCard({ ev100 }) {
  const setup = useSettings((settings) => settings.lightExposureSetup);
  const updateSettings = useUpdateSettings();
  const playHaptic = useHaptics();
  const [editedParameter, setEditedParameter] = useState(null);
  const updateSetup = (changes) => updateSettings({ lightExposureSetup: { ...setup, ...changes } });

  function handleSelect(value) {
    playHaptic("select");
    updateSetup({ [editedParameter]: value });
    setEditedParameter(null);
  }

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <Solution label={PARAMETER_LABELS[setup.solvedParameter]} text={formatSolution(ev100, setup)} />
        <SegmentedControl
          label="Setting to calculate"
          isContentSized
          options={PARAMETER_OPTIONS}
          value={setup.solvedParameter}
          onChange={(solvedParameter) => updateSetup({ solvedParameter })}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {[...listChosenParameters(setup), "filterStops"].map((parameter) => (
          <ParameterButton
            key={parameter}
            label={PARAMETER_LABELS[parameter]}
            text={formatParameter(parameter, setup[parameter])}
            onPress={() => setEditedParameter(parameter)}
          />
        ))}
      </View>
      {editedParameter && (
        <ParameterSheet
          parameter={editedParameter}
          selectedValue={setup[editedParameter]}
          onSelect={handleSelect}
          onClose={() => setEditedParameter(null)}
        />
      )}
    </Card>
  );
}

function Solution({ label, text }) {
  return (
    <View accessible aria-label={`${label} ${text}`} style={{ width: SOLUTION_WIDTH_PT }}>
      <Text variant="overline" tone="secondary">
        Shoot at
      </Text>
      <View className="h-9 justify-center">
        <Readout number={text} tone="accent" size={fitReadoutSize({ number: text }, SOLUTION_WIDTH_PT, 28)} />
      </View>
    </View>
  );
}

function ParameterButton({ label, text, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${text}`}
      onPress={onPress}
      className="grow rounded-field bg-track px-2.5 py-2 active:opacity-60"
    >
      <Text variant="overline" tone="muted">
        {label}
      </Text>
      <View className="flex-row items-center justify-between gap-1">
        <Text variant="heading">{text}</Text>
        <Icon name="chevron-down" size={14} tone="muted" />
      </View>
    </Pressable>
  );
}
