import { FormSheet } from "../../components/FormSheet";
import { getMaterialRates, TRADE_UNITS } from "../../core/materials/materialDefaults";
import { MAX_COAT_COUNT, MAX_WASTE_PERCENT } from "../../core/settings/materialSettings";
import { useDecimalSeparator } from "../../hooks/useDecimalSeparator";
import { useUpdateSettings } from "../../hooks/useSettings";
import { createNumberField } from "./createNumberField";

const MESSAGE = "These rates are remembered, and apply to every room and project.";
const CARTON_AREA_RANGE = { min: 0.01, max: 2000 };
const COVERAGE_RANGE = { min: 0.1, max: 2000 };

export function FlooringRateSheet({ settings, onClose }) {
  const decimalSeparator = useDecimalSeparator();
  const updateSettings = useUpdateSettings();
  const { areaSymbol, areaSizeM2 } = TRADE_UNITS[settings.unitSystem];
  const rates = getMaterialRates(settings);
  const fields = [
    {
      name: "cartonArea",
      label: `One carton covers (${areaSymbol})`,
      ...createNumberField({ value: rates.cartonArea, ...CARTON_AREA_RANGE }, decimalSeparator),
    },
    {
      name: "wastePercent",
      label: "Waste (%)",
      hint: "Usually 10 for a straight lay, and 15 or more for a diagonal or herringbone.",
      ...createNumberField({ value: rates.wastePercent, min: 0, max: MAX_WASTE_PERCENT }, decimalSeparator),
    },
  ];

  function handleSubmit({ cartonArea, wastePercent }) {
    return updateSettings({ flooringCartonAreaM2: cartonArea * areaSizeM2, flooringWastePercent: wastePercent });
  }

  return <FormSheet title="Flooring" message={MESSAGE} fields={fields} onSubmit={handleSubmit} onClose={onClose} />;
}

export function PaintRateSheet({ settings, onClose }) {
  const decimalSeparator = useDecimalSeparator();
  const updateSettings = useUpdateSettings();
  const { areaSymbol, paintUnitName, coverageSizeM2PerL } = TRADE_UNITS[settings.unitSystem];
  const rates = getMaterialRates(settings);
  const fields = [
    {
      name: "coverage",
      label: `One ${paintUnitName} covers (${areaSymbol})`,
      hint: "For one coat, as printed on the can.",
      ...createNumberField({ value: rates.coverage, ...COVERAGE_RANGE }, decimalSeparator),
    },
    {
      name: "coatCount",
      label: "Coats",
      ...createNumberField({ value: rates.coatCount, min: 1, max: MAX_COAT_COUNT, isInteger: true }, decimalSeparator),
    },
  ];

  function handleSubmit({ coverage, coatCount }) {
    return updateSettings({ paintCoverageM2PerL: coverage * coverageSizeM2PerL, paintCoatCount: coatCount });
  }

  return <FormSheet title="Paint" message={MESSAGE} fields={fields} onSubmit={handleSubmit} onClose={onClose} />;
}
