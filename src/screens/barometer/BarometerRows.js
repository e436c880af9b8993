import { ListGroup, ListRow } from "../../components/List";
import { formatValue } from "../../core/format/formatValue";
import { useFormatOptions } from "../../hooks/useSettings";
import { formatElevation, getAltitudeValue, getChangeValue, getSeaLevelValue } from "./barometerText";

export function BarometerRows({ reading, onEditElevation }) {
  const formatOptions = useFormatOptions();
  const altitudeValue = getAltitudeValue(reading);
  const changeValue = getChangeValue(reading);

  return (
    <ListGroup>
      <ListRow label={altitudeValue.label} value={formatValue(altitudeValue, formatOptions)} isEmphasized />
      {changeValue ? (
        <ListRow label={changeValue.label} value={formatValue(changeValue, formatOptions)} />
      ) : (
        <ListRow label="Change" value="Collecting…" />
      )}
      <ListRow label="Your elevation" {...describeElevation(reading, formatOptions)} onPress={onEditElevation} />
    </ListGroup>
  );
}

function describeElevation(reading, formatOptions) {
  if (reading.condition === null) return { value: "Not set", caption: "Needed to show the weather" };
  const seaLevelValue = getSeaLevelValue(reading);
  return {
    value: formatElevation(reading.elevationM, formatOptions.unitSystem),
    caption: seaLevelValue && `${formatValue(seaLevelValue, formatOptions)} at sea level`,
  };
}
