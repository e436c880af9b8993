import appConfig from "../../../app.json";
import { ListGroup, ListRow } from "../../components/List";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { SegmentedControl } from "../../components/SegmentedControl";
import { SwitchRow } from "../../components/SwitchRow";
import { Text } from "../../components/Text";
import { UnitSystemControl } from "../../components/UnitSystemControl";
import { formatValue } from "../../core/format/formatValue";
import { useIsCompact } from "../../hooks/useIsCompact";
import { useSettings, useUpdateSettings } from "../../hooks/useSettings";
import { DataSection } from "./DataSection";

const DECIMALS_OPTIONS = [0, 1, 2, 3].map((value) => ({ value, label: String(value) }));
const INCH_OPTIONS = [
  { value: 8, label: "1/8" },
  { value: 16, label: "1/16" },
  { value: null, label: "0.00" },
];
const EXAMPLE_VALUES = [
  { value: 2.4463, unit: "m" },
  { value: 19.0372, unit: "m²" },
];

export function SettingsScreen() {
  const settings = useSettings((value) => value);
  const updateSettings = useUpdateSettings();
  const controlClassName = useIsCompact() ? "w-full" : "min-w-48";

  return (
    <Screen title="Settings">
      <Section title="Units">
        <ListGroup>
          <ListRow label="Unit system">
            <UnitSystemControl className={controlClassName} />
          </ListRow>
          <ListRow label="Decimal places">
            <SegmentedControl
              label="Decimal places"
              className={controlClassName}
              options={DECIMALS_OPTIONS}
              value={settings.decimals}
              onChange={(decimals) => updateSettings({ decimals })}
            />
          </ListRow>
          <ListRow label="Inches">
            <SegmentedControl
              label="Inch fractions"
              className={controlClassName}
              options={INCH_OPTIONS}
              value={settings.inchDenominator}
              onChange={(inchDenominator) => updateSettings({ inchDenominator })}
            />
          </ListRow>
        </ListGroup>
        <Text variant="caption" tone="secondary" className="px-4">
          Results look like {EXAMPLE_VALUES.map((item) => formatValue(item, settings)).join(" and ")}.
        </Text>
      </Section>
      <Section title="While measuring">
        <ListGroup>
          <SwitchRow label="Haptics" value={settings.haptics} onChange={(haptics) => updateSettings({ haptics })} />
          <SwitchRow
            label="Keep screen awake"
            value={settings.keepAwake}
            onChange={(keepAwake) => updateSettings({ keepAwake })}
          />
        </ListGroup>
      </Section>
      <DataSection />
      <Text variant="caption" tone="secondary" className="text-center">
        Handspan {appConfig.expo.version} · Works offline
      </Text>
    </Screen>
  );
}
