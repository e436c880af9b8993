import { useSettings, useUpdateSettings } from "../hooks/useSettings";
import { SegmentedControl } from "./SegmentedControl";

const OPTIONS = [
  { value: "metric", label: "Metric" },
  { value: "imperial", label: "Imperial" },
];

export function UnitSystemControl(props) {
  const unitSystem = useSettings((settings) => settings.unitSystem);
  const updateSettings = useUpdateSettings();
  return (
    <SegmentedControl
      label="Unit system"
      options={OPTIONS}
      value={unitSystem}
      onChange={(value) => updateSettings({ unitSystem: value })}
      {...props}
    />
  );
}
