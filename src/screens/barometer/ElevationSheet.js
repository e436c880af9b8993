import { FormSheet } from "../../components/FormSheet";
import { parseElevation } from "../../core/sensors/parseElevation";
import { useDecimalSeparator } from "../../hooks/useDecimalSeparator";
import { useSettings } from "../../hooks/useSettings";
import { formatElevation } from "./barometerText";

export function ElevationSheet({ elevationM, onSubmit, onClose }) {
  const decimalSeparator = useDecimalSeparator();
  const unitSystem = useSettings((settings) => settings.unitSystem);
  const field = {
    name: "elevationM",
    label: unitSystem === "imperial" ? "Feet above sea level" : "Meters above sea level",
    placeholder: elevationM ? formatElevation(elevationM, unitSystem) : "0",
    hint: "Use a minus sign for a place below sea level.",
    keyboardType: "numbers-and-punctuation",
    autoCorrect: false,
    parseText: (text) => parseElevation(text, { unitSystem, decimalSeparator }),
  };

  return (
    <FormSheet
      title="Your elevation"
      message="Air pressure falls with height, so the weather condition depends on how high you are. A map will tell you."
      fields={[field]}
      submitLabel="Set elevation"
      onSubmit={(values) => onSubmit(values.elevationM)}
      onClose={onClose}
    />
  );
}
